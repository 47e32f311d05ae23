import type { Translations } from '@/i18n/translations';

import { acupoints } from './acupoints';
import { acupointTexts } from './acupointTexts';
import { backup } from './backup';
import { camera } from './camera';
import { common } from './common';
import { feedback } from './feedback';
import { legal } from './legal';
import { profile } from './profile';
import { reminder } from './reminder';
import { routines } from './routines';
import { safety } from './safety';
import { session } from './session';
import { steps } from './steps';
import { subscription } from './subscription';

export const zh: Translations = {
  acupoints,
  acupointTexts,
  backup,
  camera,
  common,
  feedback,
  legal,
  profile,
  reminder,
  routines,
  safety,
  session,
  steps,
  subscription,
};
