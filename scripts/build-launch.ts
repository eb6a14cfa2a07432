import type { Plugin } from 'vite';

const ENTRY = `${import.meta.dirname}/../src/app/features/emergency/launch.ts`;
const APP_SCRIPT = /<script type="module" crossorigin src="([^"]+)"><\/script>/;

/** Makes the launch screen the page's only script. It runs the app's code once the emergency number is drawn. */
export function launchScreen(): Plugin {
  return {
    name: 'launch-screen',
    apply: 'build',
    buildStart() {
      this.emitFile({ type: 'chunk', id: ENTRY, name: 'launch', preserveSignature: 'allow-extension' });
    },
    transformIndexHtml(html, { bundle = {} }) {
      const launch = Object.values(bundle).find(
        (file) => file.type === 'chunk' && file.isEntry && file.name === 'launch',
      );
      if (!launch || !APP_SCRIPT.test(html)) throw new Error('The page lacks the launch screen’s or the app’s script');
      const tags = `<link id="app-code" rel="modulepreload" crossorigin href="$1">
    <script type="module" crossorigin src="/${launch.fileName}"></script>`;
      return html.replace(APP_SCRIPT, tags);
    },
  };
}
