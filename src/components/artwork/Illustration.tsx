import type { ReactElement } from 'react';
import { Circle } from 'react-native-svg';

import { ArtworkCanvas } from './ArtworkCanvas';
import { CoursesScene, LibraryScene, StatisticsScene, StudyScene } from './illustrations/deskScenes';
import {
  CalendarScene,
  ErrorScene,
  MilestoneScene,
  OfflineScene,
  PathScene,
} from './illustrations/journeyScenes';
import { DecreeScene, InboxScene, LetterScene, MailScene } from './illustrations/paperScenes';
import { palette } from './palette';
import { Sparkle } from './shapes';

const SCENES = {
  milestone: MilestoneScene,
  decree: DecreeScene,
  study: StudyScene,
  mail: MailScene,
  path: PathScene,
  courses: CoursesScene,
  statistics: StatisticsScene,
  library: LibraryScene,
  letter: LetterScene,
  offline: OfflineScene,
  error: ErrorScene,
  inbox: InboxScene,
  calendar: CalendarScene,
};

export type IllustrationName = keyof typeof SCENES;

interface IllustrationProps {
  name: IllustrationName;
  size?: number;
}

export function Illustration({ name, size = 180 }: IllustrationProps): ReactElement {
  const Scene = SCENES[name];
  return (
    <ArtworkCanvas size={size}>
      <Circle cx={100} cy={100} r={88} fill={palette.violet} opacity={0.2} />
      <Sparkle x={30} y={38} color={palette.yellow} />
      <Sparkle x={184} y={92} color={palette.lilac} scale={0.75} />
      <Circle cx={14} cy={76} r={3} fill={palette.teal} />
      <Circle cx={56} cy={16} r={2.5} fill={palette.coral} />
      <Scene />
    </ArtworkCanvas>
  );
}
