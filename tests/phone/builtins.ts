// Lists the language's built-ins on the engine. When React Native brings a new Hermes, renew the list with:
// npm run -s hermes -- tests/phone/builtins.ts > scripts/lib/hermesBuiltins.json
import { BUILTIN_OWNERS } from '../support/jest/builtinOwners';

/** What the engine's program, expo-gl and the bundle itself add, and the privates of Hermes's Promise. */
const ADDED =
  /^(_|\$|WebGL|(print|gc|input|nativeLoggingHook|performance|console|process|ErrorUtils|\w*Stream\w*|\w*Strategy)$)/;

const namesOf = (owner) => Object.getOwnPropertyNames(owner).filter((name) => !ADDED.test(name));
const lists = Object.entries(BUILTIN_OWNERS).map(([name, owner]) => [name, namesOf(owner).sort().join(' ')]);

console.log(JSON.stringify(Object.fromEntries(lists), null, 2));
