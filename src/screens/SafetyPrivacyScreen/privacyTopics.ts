import Bug from 'lucide-react-native/icons/bug';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FileLock from 'lucide-react-native/icons/file-lock';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Mail from 'lucide-react-native/icons/mail';
import MapIcon from 'lucide-react-native/icons/map';
import NavigationOff from 'lucide-react-native/icons/navigation-off';
import Search from 'lucide-react-native/icons/search';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Users from 'lucide-react-native/icons/users';
import Wifi from 'lucide-react-native/icons/wifi';
import WifiOff from 'lucide-react-native/icons/wifi-off';

import {BACKUP_DISCLOSURE} from '@/components/backup/backupMessages';
import type {InfoRowProps} from '@/components/InfoRow';

export const PRIVACY_TOPICS: {title: string; rows: InfoRowProps[]}[] = [
  {
    title: 'Community pins',
    rows: [
      {
        icon: Users,
        tone: 'community',
        title: 'Check before you rely on one',
        description:
          'Community information comes from users, may be wrong or incomplete, and carries no guarantee. An address marker only approximates the building.',
      },
    ],
  },
  {
    title: 'Connection',
    rows: [
      {
        icon: WifiOff,
        title: 'What works offline',
        description:
          'Saved places, notes, your entrance pins and community pins saved earlier.',
      },
      {
        icon: Wifi,
        title: 'What needs a connection',
        description:
          'New searches, fresh community data, map imagery that is not already cached, sign-in, sharing and account backup.',
      },
      {
        icon: NavigationOff,
        title: 'Not a navigation app',
        description:
          'Doormark does not download offline maps and does not give turn-by-turn navigation.',
      },
    ],
  },
  {
    title: 'Keeping your places',
    rows: [
      {
        icon: Smartphone,
        tone: 'warning',
        title: 'They live on this phone',
        description:
          'Without a backup or export, uninstalling the app or losing the phone can lose them. iCloud and Google phone backups leave them out.',
      },
      {
        icon: CloudUpload,
        title: 'Account backup',
        description: `Only once you turn it on, your places, entrance pins and notes are copied to Doormark’s server. ${BACKUP_DISCLOSURE}`,
      },
      {
        icon: FileLock,
        title: 'Encrypted export',
        description:
          'The file goes only where you send it. Doormark never stores its recovery key.',
      },
    ],
  },
  {
    title: 'What else leaves this phone',
    rows: [
      {
        icon: Search,
        title: 'When you search',
        description:
          'The state and what you type go to Doormark’s server, which asks the US Census Bureau’s address service.',
      },
      {
        icon: MapIcon,
        title: 'When you open a place',
        description:
          'Its address goes to Doormark’s server to look up the community pin. Google Maps sees the area on screen and collects its own usage data. Open in Maps passes only coordinates.',
      },
      {
        icon: Mail,
        title: 'When you sign in',
        description:
          'Your email address, to send your code and keep your account.',
      },
      {
        icon: Users,
        tone: 'community',
        title: 'When you share an entrance',
        description:
          'The address, the pin and its public label. Others cannot see who shared it. Private notes are never published.',
      },
      {
        icon: LocateFixed,
        title: 'When you use your location',
        description:
          'It is read only when you ask for it or sort by Nearest. It reaches Doormark’s server only as a pin that you share or back up.',
      },
      {
        icon: Bug,
        title: 'When the app has an error',
        description:
          'A technical report goes to Firebase Crashlytics, without notes, names, searches or coordinates. Crashlytics also counts each time the app opens, with your phone’s model and a random ID.',
      },
    ],
  },
];
