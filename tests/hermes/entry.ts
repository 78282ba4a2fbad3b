// Runs on Hermes, not in Jest.
import { answer } from '../../tools/solve/answer';
import { QUESTIONS } from './questions';

// With require, as @react-three/fiber loads it on a phone. Left alone, that picks a build that crashes Hermes.
const three: typeof import('three') = require('three');

const box = new three.Mesh(new three.BoxGeometry(1, 2, 2), new three.MeshBasicMaterial());
const diagonal = new three.Box3().setFromObject(new three.Scene().add(box)).getSize(new three.Vector3()).length();

console.log(JSON.stringify({ onHermes: 'HermesInternal' in globalThis, diagonal, answers: QUESTIONS.map(answer) }));
