import { createElement as element, Fragment } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import type { Plugin } from 'vite';

import { privacy } from '../src/locales/zh/privacy';

const STYLE = `body { max-width: 40em; margin: auto; padding: 16px; background: #fcfbf7; font: 16px/1.7 sans-serif }
h1 { font-size: 22px } h2 { margin-bottom: -0.8em; font-size: 16px }`;

const page = () =>
  element(
    'html',
    { lang: 'zh-CN' },
    element('meta', { charSet: 'utf-8' }),
    element('meta', { name: 'viewport', content: 'width=device-width, initial-scale=1' }),
    element('title', null, privacy.title),
    element('link', { rel: 'icon', href: 'icon-192.png' }),
    element('style', null, STYLE),
    element(
      'body',
      null,
      element('h1', null, privacy.title),
      element('p', null, privacy.summary),
      Object.values(privacy.parts).map(({ title, text }) =>
        element(Fragment, { key: title }, element('h2', null, title), element('p', null, text)),
      ),
    ),
  );

/** Puts the policy that Settings shows into the built site, as a plain page that the stores can link to. */
export const privacyPage = (): Plugin => ({
  name: 'privacy-page',
  generateBundle() {
    const source = `<!doctype html>${renderToStaticMarkup(page())}`;
    this.emitFile({ type: 'asset', fileName: 'privacy.html', source });
  },
});
