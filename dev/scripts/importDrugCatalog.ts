import { writeFileSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { runCommand } from './command';
import { readDrugMaster } from './drugMaster';

const USAGE = 'Usage: npm run catalog:import -- FILE [--encoding NAME] [--output FILE]';

runCommand(() => {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: {
      encoding: { type: 'string' },
      output: { type: 'string', default: 'assets/drugs/imported.json' },
    },
  });
  const [file] = positionals;
  if (file === undefined || positionals.length > 1) throw new Error(USAGE);

  const products = readDrugMaster(file, values.encoding);
  const lines = products.map((product) => JSON.stringify(product));
  writeFileSync(values.output, `[\n${lines.join(',\n')}\n]\n`);
  console.log(`Wrote ${products.length} products to ${values.output}`);
});
