interface MaterialSettings {
  /** The base name of a file in content/source/textures. */
  texture: string;
  metalness: number;
  roughness: number;
  /** Multiplies the texture. */
  color?: string;
}

/** Nine of the surfaces, three materials that only sculptures use, and each object's original. */
export const MATERIALS = {
  bronze: { texture: 'bronze', metalness: 0.85, roughness: 0.38, color: '#cfcbcb' },
  patina: { texture: 'patina', metalness: 0.25, roughness: 0.55, color: '#e6d6d8' },
  gold: { texture: 'gold', metalness: 0.9, roughness: 0.3 },
  steel: { texture: 'steel', metalness: 0.9, roughness: 0.3 },
  plaster: { texture: 'plaster', metalness: 0, roughness: 0.9 },
  granite: { texture: 'granite', metalness: 0, roughness: 0.6 },
  wood: { texture: 'wood', metalness: 0, roughness: 0.55 },
  blue: { texture: 'blue', metalness: 0, roughness: 0.3 },
  red: { texture: 'red', metalness: 0, roughness: 0.3 },
  iron: { texture: 'steel', metalness: 0.3, roughness: 0.35, color: '#333338' },
  terracotta: { texture: 'plaster', metalness: 0, roughness: 0.85, color: '#dd8354' },
  copper: { texture: 'ring', metalness: 0.85, roughness: 0.35 },
  flowerpot: { texture: 'flowerpot', metalness: 0, roughness: 0.85 },
  spoon: { texture: 'spoon', metalness: 0.9, roughness: 0.28 },
  pebble: { texture: 'pebble', metalness: 0, roughness: 0.7 },
  snail_shell: { texture: 'snail_shell', metalness: 0, roughness: 0.45 },
  scallop_shell: { texture: 'scallop_shell', metalness: 0, roughness: 0.6 },
  bottle: { texture: 'bottle', metalness: 0.1, roughness: 0.15 },
  cone: { texture: 'cone', metalness: 0, roughness: 0.3 },
  crescent: { texture: 'crescent', metalness: 0.9, roughness: 0.3 },
  ring: { texture: 'ring', metalness: 0.85, roughness: 0.35 },
  branch: { texture: 'branch', metalness: 0, roughness: 0.85 },
  sphere: { texture: 'sphere', metalness: 0, roughness: 0.25 },
  plate: { texture: 'plate', metalness: 0, roughness: 0.25 },
} satisfies Record<string, MaterialSettings>;

export type MaterialId = keyof typeof MATERIALS;
