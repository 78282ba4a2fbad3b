/** Writes ios/ and android/ afresh from app.json. */
import { expo } from './lib/expo';
import { main } from './lib/main';

main(async () => console.log(await expo(['prebuild', '--no-install'], { CI: '1' })));
