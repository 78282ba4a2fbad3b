import { runOnHermes } from './lib/hermes';
import { main } from './lib/main';

main(async () => {
  const entry = process.argv[2];
  if (!entry) throw new Error('Usage: npm run -s hermes -- <TypeScript file inside the project>');
  process.stdout.write(await runOnHermes(entry));
});
