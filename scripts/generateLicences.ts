import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { dependencies } from '../package.json';

const OUTPUT_PATH = 'src/content/settings/licences.gen.json';

function describePackage(name: string) {
  const directory = path.join('node_modules', name);
  const manifest: { license: string } = JSON.parse(
    readFileSync(path.join(directory, 'package.json'), 'utf8'),
  );
  const licenceFile = readdirSync(directory).find((fileName) => /^licen[cs]e/i.test(fileName));
  const licenceText = licenceFile ? readFileSync(path.join(directory, licenceFile), 'utf8') : '';
  const copyright = /^Copyright .*/m.exec(licenceText)?.[0].trim();
  return { name, licence: manifest.license, copyright };
}

const packages = Object.keys(dependencies).map(describePackage);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(packages, null, 2)}\n`);
