import { aptInstall, canUseApt } from './apt.mjs';
import { hasWebKit } from './webkit.mjs';

const PACKAGES = 'webkit2gtk-driver xvfb xclip';

if (!hasWebKit()) {
  if (canUseApt) aptInstall(`--no-install-recommends ${PACKAGES}`);
  else {
    console.warn(
      'The editor page will NOT be tested in WebKit. That needs WebKitGTK, which only Linux has.\n' +
        `On Debian or Ubuntu: sudo apt-get install ${PACKAGES}`,
    );
  }
}
