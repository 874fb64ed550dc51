import { Directory, Paths } from 'expo-file-system';
import type { ReportError } from '@/ports/errors';
import { androidSystem, iosSystem } from './phoneSystem';

/** Does what each store asks of an app that reads health data. MMKV must have made its folder. */
export function applyHealthPrivacyRules(siteUrl: string, reportError: ReportError): void {
  try {
    // App Review's guideline 5.1.3 bars health data from iCloud, and iOS backs Documents up there.
    iosSystem?.excludeFromBackups(new Directory(Paths.document, 'mmkv').uri);
    androidSystem?.setPrivacyPolicyUrl(`${siteUrl}/privacy`);
  } catch (error) {
    // A full disk can fail this, and the app must still start.
    reportError(error);
  }
}
