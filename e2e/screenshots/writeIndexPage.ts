import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { OUTPUT_DIRECTORY } from './capture';

const STYLE = `
  body { margin: 24px; background: #dcdce1; color: #212121; font: 14px system-ui }
  nav { columns: 240px } nav a { display: block; color: inherit }
  section { display: flex; gap: 16px; overflow-x: auto }
  figure { margin: 0 } img { height: 480px; border-radius: 8px }`;

function renderScene(name: string): string {
  const figures = readdirSync(path.join(OUTPUT_DIRECTORY, name))
    .sort(new Intl.Collator('en', { numeric: true }).compare)
    .map((fileName) => {
      const link = `<a href="${name}/${fileName}"><img src="${name}/${fileName}" alt="" loading="lazy"></a>`;
      return `<figure>${link}<figcaption>${path.parse(fileName).name}</figcaption></figure>`;
    });
  return `<h2 id="${name}">${name}</h2><section>${figures.join('')}</section>`;
}

/** Lists every scene in the directory, so a filtered run keeps those of earlier runs. */
export default function writeIndexPage(): void {
  mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  const indexPath = path.join(OUTPUT_DIRECTORY, 'index.html');
  const sceneNames = readdirSync(OUTPUT_DIRECTORY).filter((name) => !name.includes('.'));
  const links = sceneNames.map((name) => `<a href="#${name}">${name}</a>`);
  writeFileSync(
    indexPath,
    `<!doctype html><meta charset="utf-8"><title>Floorturn screens</title><style>${STYLE}</style>
    <h1>Floorturn screens</h1><nav>${links.join('')}</nav>${sceneNames.map(renderScene).join('\n')}`,
  );
  process.stdout.write(`${sceneNames.length} scenes: ${indexPath}\n`);
}
