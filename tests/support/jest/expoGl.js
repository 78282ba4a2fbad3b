// A stand-in for expo-gl's view and context. It draws nothing, and has only the methods and constants that the
// library's own C++ lists, so a call that works in a browser alone throws here.
const { readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { useEffect } = require('react');

const SOURCES = path.join(path.dirname(require.resolve('expo-gl/package.json')), 'common');
const read = (file) => readFileSync(path.join(SOURCES, file), 'utf8');
const listed = (text, pattern) => [...text.matchAll(pattern)].map(([, name]) => name);

const missing = readdirSync(SOURCES).flatMap((file) => listed(read(file), /^UNIMPL_NATIVE_METHOD\((\w+)/gm));
const methods = listed(read('EXWebGLMethods.def'), /^NATIVE\w*_METHOD\((\w+)/gm).filter(
  (name) => !missing.includes(name),
);
const constants = listed(read('EXWebGLConstants.def'), /^GL_CONSTANT\((\w+)/gm);

const contexts = [];
/** Set `dying` to the number of coming surfaces that are destroyed before JavaScript hears of them. */
const surfaces = { dying: 0 };

function makeContext() {
  const calls = [];
  const gl = { calls, destroyed: surfaces.dying-- > 0, drawingBufferWidth: 780, drawingBufferHeight: 844 };
  constants.forEach((name, i) => (gl[name] = i + 1));
  const answers = {
    getContextAttributes: () => ({ alpha: true }),
    getExtension: () => null,
    getSupportedExtensions: () => [],
    getShaderPrecisionFormat: () => ({ precision: 23 }),
    getParameter(key) {
      if (constants[key - 1].includes('_BINDING')) throw new Error(`expo-gl cannot read ${constants[key - 1]}`);
      if (key === gl.VERSION) return 'OpenGL ES 3.0';
      return key === gl.VIEWPORT || key === gl.SCISSOR_BOX ? [0, 0, 780, 844] : 4096;
    },
    getProgramParameter: (_, key) => key === gl.LINK_STATUS || 0,
    getProgramInfoLog: () => '',
    getShaderInfoLog: () => '',
  };
  for (const name of methods) {
    gl[name] = (...args) => {
      if (gl.destroyed) return undefined;
      calls.push([name, ...args]);
      return answers[name]?.(...args) ?? (name.startsWith('create') ? {} : null);
    };
  }
  contexts.push(gl);
  return gl;
}

function GLView({ onContextCreate }) {
  useEffect(() => void onContextCreate(makeContext()), [onContextCreate]);
  return null;
}

module.exports = { GLView, contexts, surfaces };
