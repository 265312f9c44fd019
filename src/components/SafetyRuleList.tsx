import CircleParking from 'lucide-react-native/icons/circle-parking';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Signpost from 'lucide-react-native/icons/signpost';
import type {ReactElement} from 'react';
import {View} from 'react-native';

import {InfoRow} from './InfoRow';

export function SafetyRuleList(): ReactElement {
  return (
    <View className="gap-5">
      <InfoRow
        icon={CircleParking}
        title="Use it only while safely stopped"
        description="Never while you are driving."
      />
      <InfoRow
        icon={Signpost}
        title="A pin is not permission"
        description="Pins grant no access or parking rights and promise no safe or accessible route."
      />
      <InfoRow
        icon={ShieldAlert}
        title="Keep secrets out of notes"
        description="No passwords, door codes, alarm details or other highly sensitive data."
      />
    </View>
  );
}
