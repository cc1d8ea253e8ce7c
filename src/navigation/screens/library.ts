import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { SessionDetailScreen } from '@/screens/library/SessionDetailScreen';

export const libraryTabs = {
  Library: { screen: LibraryScreen, linking: 'library' },
};

export const libraryScreens = {
  SessionDetail: { screen: SessionDetailScreen, linking: 'library/sessions/:sessionId' },
};
