import type { ComponentType } from 'react';

import { BARS_GRADIENT, BarsTemplate } from './BarsTemplate';
import type { TemplateProps } from './card-layout';
import { PAPER_COLOR, PaperTemplate } from './PaperTemplate';
import { SummitTemplate } from './SummitTemplate';

export type ShareTemplate = {
  name: string;
  swatchColors: readonly [string, string, ...string[]];
  Component: ComponentType<TemplateProps>;
};

export const SHARE_TEMPLATES: [ShareTemplate, ...ShareTemplate[]] = [
  { name: 'Summit', swatchColors: ['#12162B', '#46405F', '#D98A5F'], Component: SummitTemplate },
  { name: 'Paper', swatchColors: [PAPER_COLOR, PAPER_COLOR], Component: PaperTemplate },
  { name: 'Bars', swatchColors: BARS_GRADIENT, Component: BarsTemplate },
];
