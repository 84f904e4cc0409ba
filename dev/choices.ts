/** Each parameter of the preview's address with its values. The first link clears it. */
const CHOICES = {
  lang: ['ru', 'en'],
  bank: ['acceptance', 'large'],
  offline: ['1'],
  update: ['newer', 'corrupt', 'timeout', 'error'],
  font: ['1.3', '2'],
};

function linkTo(name: string, value: string | null): HTMLAnchorElement {
  const address = new URLSearchParams(window.location.search);
  const link = document.createElement('a');
  link.ariaCurrent = String(address.get(name) === value);
  if (value === null) {
    address.delete(name);
  } else {
    address.set(name, value);
  }
  return Object.assign(link, { href: `?${address}`, textContent: value ?? 'default' });
}

export function createChoicePanel(): HTMLElement {
  const panel = document.createElement('aside');
  for (const [name, values] of Object.entries(CHOICES)) {
    const row = panel.appendChild(document.createElement('p'));
    row.append(`${name}=`, ...[null, ...values].map(value => linkTo(name, value)));
  }
  return panel;
}
