import CalendarX from 'lucide-react-native/icons/calendar-x';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileLock from 'lucide-react-native/icons/file-lock';
import FileX from 'lucide-react-native/icons/file-x';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import IdCard from 'lucide-react-native/icons/id-card';
import KeyRound from 'lucide-react-native/icons/key-round';
import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import Mail from 'lucide-react-native/icons/mail';
import Nfc from 'lucide-react-native/icons/nfc';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import type { ErrorCode } from '@/core/errors';

import type { OutcomeScreenProps } from './OutcomeScreen';

type Appearance = Pick<OutcomeScreenProps, 'icon' | 'tone'>;

/** Red marks a refusal or a risk to the card; white marks what another attempt can fix. */
const APPEARANCES: (Appearance & { codes: ErrorCode[] })[] = [
  {
    icon: FileX,
    tone: 'error',
    codes: ['notPdf', 'tooLarge', 'dynamicForm', 'damaged', 'readFailed'],
  },
  { icon: FileLock, tone: 'error', codes: ['protected', 'certified'] },
  { icon: HardDrive, tone: 'error', codes: ['writeFailed'] },
  {
    icon: Nfc,
    tone: 'foreground',
    codes: [
      'nfcUnavailable',
      'nfcDisabled',
      'timeout',
      'cancelled',
      'cardRemoved',
      'communicationError',
      'verifyInterrupted',
    ],
  },
  {
    icon: IdCard,
    tone: 'foreground',
    codes: [
      'accessMismatch',
      'mrzRequired',
      'canRequired',
      'unsupportedCard',
      'alreadyActivated',
      'noSigningCertificate',
    ],
  },
  { icon: Mail, tone: 'foreground', codes: ['notActivated'] },
  { icon: CalendarX, tone: 'foreground', codes: ['certificateExpired', 'certificateNotYetValid'] },
  {
    icon: KeyRound,
    tone: 'error',
    codes: ['wrongPin', 'wrongPuk', 'wrongActivationCode', 'newPinTooShort', 'newPinRejected'],
  },
  {
    icon: TriangleAlert,
    tone: 'error',
    codes: ['lastPinTry', 'lastPukTry', 'lastActivationTry', 'changeInterrupted'],
  },
  { icon: LockKeyhole, tone: 'error', codes: ['pinBlocked', 'pukBlocked', 'activationBlocked'] },
];

export function getFailureAppearance(code: ErrorCode): Appearance {
  const appearance = APPEARANCES.find(({ codes }) => codes.includes(code));
  return { icon: appearance?.icon ?? CircleAlert, tone: appearance?.tone ?? 'error' };
}
