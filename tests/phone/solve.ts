// Runs on the engine, with the questions as its input.
import { answer } from '../../tools/solve/answer';

console.log(JSON.stringify(globalThis.input.map(answer)));
