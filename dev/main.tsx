import { AppRegistry } from 'react-native';
import { enableScreens } from 'react-native-screens';
import { App, launchApp } from '../App';
import { name as appName } from '../app.json';
import { createChoicePanel } from './choices';
import { createPreviewServices } from './previewServices';

async function startPreview(): Promise<void> {
  const services = await createPreviewServices(new URLSearchParams(window.location.search));
  // For the browser's console and for the tests that look into the database.
  Object.assign(window, { services });

  document.documentElement.style.setProperty('--font-scale', String(services.fontScale()));
  if (document.body.offsetWidth < window.innerWidth) {
    document.body.append(createChoicePanel());
  }

  // As on a phone, where it is the default: a tab that is not in front is hidden.
  enableScreens();
  performance.mark('runApplication');
  const launcher = launchApp(services);
  AppRegistry.registerComponent(appName, () => () => (
    <App services={services} launcher={launcher} />
  ));
  AppRegistry.runApplication(appName, { rootTag: document.getElementById('root') });
}

startPreview().catch(error => {
  document.body.textContent = `The preview could not start: ${String(error)}`;
});
