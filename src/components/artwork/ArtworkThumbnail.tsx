import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Deferred } from '@/components/ui/Deferred';
import type { SessionTheme } from '@/domain/sessions/catalogue';

import { SessionArtwork, type SessionArtworkProps } from './SessionArtwork';

const DISPLAY_PROGRESS: Record<SessionTheme, number> = { cube: 1, tea: 0, coffee: 0, book: 0.5, tomato: 1 };

/** The artwork as a collection item: a solved cube, a refilled cup, an open book or a ripe plant. */
export const ArtworkThumbnail = memo(function ArtworkThumbnail(
  props: Omit<SessionArtworkProps, 'progress'>,
): ReactElement {
  return (
    <View style={{ width: props.size, height: props.size }}>
      <Deferred>
        <SessionArtwork {...props} progress={DISPLAY_PROGRESS[props.theme]} />
      </Deferred>
    </View>
  );
});
