import { MeshMatcapMaterial, type WebGLProgramParametersWithUniforms } from 'three';

// three multiplies the surface by the matcap, which can only darken it. Our matcaps store half the
// light, and light above 1 adds a white highlight.
const HIGHLIGHT_CHUNK = /* glsl */ `
  vec3 light = 2.0 * matcapColor.rgb;
  vec3 highlight = max(light - 1.0, 0.0);
  outgoingLight = diffuseColor.rgb * light + highlight * highlight;
  #include <opaque_fragment>
`;

/** Needs no lights and no environment map, which expo-gl cannot prefilter. */
export class SurfaceMaterial extends MeshMatcapMaterial {
  override onBeforeCompile(shader: WebGLProgramParametersWithUniforms): void {
    shader.fragmentShader = shader.fragmentShader.replace(
      '#include <opaque_fragment>',
      HIGHLIGHT_CHUNK,
    );
  }
}
