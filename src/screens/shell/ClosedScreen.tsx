/** In place of a screen that doesn't exist, or isn't for this user. */
import tennisBall from '@iconify-icons/mdi/tennis-ball';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Placard } from '@/components/common';

interface Props {
  reason: string;
  needsSport?: boolean;
}

export default function ClosedScreen({ reason, needsSport }: Props): ReactNode {
  const navigation = useNavigation();
  const action = needsSport
    ? { label: 'Choose a sport', onPress: () => navigation.navigate('EditProfile') }
    : {
        label: 'Back to Home',
        onPress: () => navigation.navigate('Home', undefined, { pop: true }),
      };
  return (
    <View style={styles.screen}>
      <Placard icon={tennisBall} title={reason} action={action} />
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
