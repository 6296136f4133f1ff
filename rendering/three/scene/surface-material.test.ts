import { ShaderLib, type WebGLProgramParametersWithUniforms } from 'three';

import { SurfaceMaterial } from './surface-material';

test("adds the highlight after the matcap lookup of three's shader", () => {
  const shader = { ...ShaderLib.matcap } as WebGLProgramParametersWithUniforms;

  new SurfaceMaterial().onBeforeCompile(shader);

  expect(shader.fragmentShader).toMatch(/vec4 matcapColor.*vec3 outgoingLight.*vec3 highlight/s);
});
