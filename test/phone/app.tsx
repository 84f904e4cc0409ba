// Drives the real App, with the phone's real services, as a finger and the system would.
import { cleanup, render, screen } from '@testing-library/react-native/pure';
import { AppState, Modal, Platform } from 'react-native';
import { App } from '../../App';
import { startDeviceServices } from '../../src/platform/device/deviceServices';
import { smallBank } from '../support/banks';
import { closeDatabases, device } from './setUp';

const STEP_MS = 20;
const PAST_DOUBLE_TAP_MS = 300;

/** What the app has handed to its crash reporter. */
export const reports = [];
const appStateListeners = new Set();

beforeEach(() => {
  reports.length = 0;
  AppState.addEventListener.mockImplementation((_, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

/** Lets this much time pass, with all the native work that falls in it. */
export async function wait(ms = PAST_DOUBLE_TAP_MS) {
  for (let passed = 0; passed < ms; passed += STEP_MS) {
    // The libraries and React take a task or two to follow one native answer with the next call.
    for (let idleTasks = 0; idleTasks < 3; idleTasks = device.busy > 0 ? 0 : idleTasks + 1) {
      await device.later();
    }
    jest.advanceTimersByTime(STEP_MS);
  }
}

export async function quit() {
  cleanup();
  await wait();
  await closeDatabases();
}

export async function launch(bank = smallBank()) {
  const services = {
    ...startDeviceServices(),
    bundledBank: { version: bank.version, read: () => bank },
    crashReporter: { report: error => reports.push(error.message) },
  };
  render(<App services={services} />);
  await wait();
}

export async function install(bank) {
  await launch(bank);
  await tap('category-smoothbore');
}

export const find = testID => screen.getByTestId(testID);
export const has = testID => screen.queryByTestId(testID) !== null;

export function textOf(view = screen.UNSAFE_root) {
  const text = typeof view === 'string' ? view : view.children.map(textOf).join('');
  return text.replace(/\s/g, ' ');
}

/** Puts a finger on a view, and gives a function that lifts it. */
export function touch(view, point = { pageX: 100, pageY: 300 }) {
  const event = { nativeEvent: point, currentTarget: { measure() {} }, persist() {} };
  view.props.onStartShouldSetResponderCapture(event);
  expect(view.props.onStartShouldSetResponder(event)).toBe(true);
  view.props.onResponderGrant(event);
  return () => view.props.onResponderRelease(event);
}

/** Each target is a test id or a view. */
export async function tap(...targets) {
  for (const target of targets) {
    touch(typeof target === 'string' ? find(target) : target)();
    await wait();
  }
}

export const option = name => screen.getByRole('radio', { name });

/** Answers in a row: "+" rightly and "-" wrongly. */
export async function answer(pattern) {
  for (const sign of pattern) {
    await tap(option(sign === '+' ? /^Right/ : /^Wrong/));
  }
}

export const modal = () => screen.UNSAFE_getByType(Modal);

/** Android's Back button. On iOS it is the swipe from the edge, or VoiceOver's escape in a Modal. */
export async function goBack() {
  const propsWith = name => screen.UNSAFE_root.findAll(({ props }) => props[name]).at(-1).props;
  if (Platform.OS === 'android') {
    modal().props.visible ? modal().props.onRequestClose() : device.emit('hardwareBackPress');
  } else if (modal().props.visible) {
    propsWith('onAccessibilityEscape').onAccessibilityEscape();
  } else {
    const top = propsWith('onNativeDismissCancelled');
    const tell = top.preventNativeDismiss ? top.onNativeDismissCancelled : top.onDismissed;
    tell({ nativeEvent: { dismissCount: 1 } });
  }
  await wait();
}

/** While a phone sleeps, no timer runs and only the wall clock moves. */
export async function sleep(ms) {
  appStateListeners.forEach(listener => listener('background'));
  await wait(STEP_MS);
  jest.setSystemTime(Date.now() + ms);
  appStateListeners.forEach(listener => listener('active'));
  await wait(600);
}
