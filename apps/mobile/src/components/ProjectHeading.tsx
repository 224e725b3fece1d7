import { type Filing, TEMPORARY_PROJECT_ID } from '@sitecairn/capture-core';
import { sizes, spacing } from '@sitecairn/design-tokens';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useProjectName } from '../hooks/useProjectName';
import { IconTile } from './IconTile';
import { layout } from './layout';
import { Text } from './Text';

interface Props {
  filing: Filing;
  caption: string;
  children?: ReactNode;
}

export function ProjectHeading({ filing, caption, children }: Props): ReactNode {
  const temporary = filing.projectId === TEMPORARY_PROJECT_ID;
  return (
    <View style={[layout.row, styles.heading]}>
      <IconTile icon={temporary ? 'phone' : 'folder'} tone={temporary ? 'warning' : 'primary'} />
      <View style={layout.fill}>
        <Text role="heading" variant="cardTitle" numberOfLines={2}>
          {useProjectName(filing)}
        </Text>
        <Text variant="caption" muted>
          {caption}
        </Text>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { minHeight: sizes.row, marginTop: spacing.gap, paddingVertical: spacing.gap },
});
