const KEPT_MS = 3000;

// A browser reads out what is added to a live region that was already there.
const region = document.createElement('div');
region.role = 'log';
region.style.cssText = 'position:fixed;top:0;width:1px;height:1px;overflow:hidden;opacity:0';
document.body.append(region);

export function announce(text) {
  const line = document.createElement('p');
  line.textContent = text;
  region.append(line);
  setTimeout(() => line.remove(), KEPT_MS);
}
