import { json } from 'node:stream/consumers';
import { answer } from './answer';

void json(process.stdin).then((questions) =>
  console.log(JSON.stringify((questions as { tool: string }[]).map(answer))),
);
