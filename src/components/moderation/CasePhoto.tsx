/** A photo that an operator has to judge: whole, and never kept on the device. */
import { Image, type ImageSource } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius } from '@/theme';

interface Props {
  label: string;
  source: ImageSource;
}

export default function CasePhoto({ label, source }: Props): ReactNode {
  return (
    <Image
      accessibilityLabel={label}
      source={source}
      cachePolicy="none"
      contentFit="contain"
      style={styles.photo}
    />
  );
}

const styles = StyleSheet.create({ photo: { height: 200, borderRadius: radius.field } });
