export interface SamplePage {
  issuer: string;
  title: string;
  rows: [label: string, value: string][];
}

export interface PhotoScene {
  boat: 'sailboat' | 'motorboat';
  light: 'noon' | 'sunset' | 'morning' | 'dusk';
  /** The boat's size, where 1 fills the frame's height. */
  boatScale: number;
}

/** Describes a file without drawing it, so that records can be built outside a browser. */
export type SampleContent =
  | {kind: 'pdf'; pages: SamplePage[]}
  | {kind: 'scan'; page: SamplePage}
  | {kind: 'photo'; scene: PhotoScene};
