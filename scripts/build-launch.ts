import type { Plugin } from 'vite';

const ENTRY = `${import.meta.dirname}/../src/app/features/emergency/launch.ts`;

/** Gives the launch screen a script of its own. Vite would merge one named in the page with the rest of the app. */
export function launchScreen(): Plugin {
  return {
    name: 'launch-screen',
    apply: 'build',
    buildStart() {
      this.emitFile({ type: 'chunk', id: ENTRY, name: 'launch', preserveSignature: 'allow-extension' });
    },
    transformIndexHtml(_html, { bundle = {} }) {
      const script = Object.values(bundle).find(
        (file) => file.type === 'chunk' && file.isEntry && file.name === 'launch',
      );
      if (!script) throw new Error('The launch screen’s script was not built');
      return [{ tag: 'script', attrs: { type: 'module', async: true, src: `/${script.fileName}` }, injectTo: 'body' }];
    },
  };
}
