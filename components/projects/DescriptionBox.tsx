import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADII } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH, MIN_DESCRIPTION_LENGTH } from '@/domain/limits';
import { useFormatter } from '@/hooks/useRuntime';

import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { layout } from '../common/layout';
import { BareTextInput } from '../form/BareTextInput';
import { FieldFrame } from '../form/FieldFrame';
import { useInputStyles } from '../form/inputStyles';

/** The text box in which a builder describes their workflow. */
export function DescriptionBox({
  onSubmit,
}: {
  onSubmit: (description: string) => void;
}): ReactElement {
  const { t } = useTranslation();
  const inputStyles = useInputStyles();
  const formatter = useFormatter();
  const [text, setText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const [isSubmitted, setIsSubmitted] = useState(false);

  const description = text.trim();
  const maxLengthText = formatter.formatNumber(MAX_MESSAGE_LENGTH);
  function findError(): string | undefined {
    if (description.length > MAX_MESSAGE_LENGTH) {
      return t('valueErrors.too-long', { limit: maxLengthText });
    }
    return description.length < MIN_DESCRIPTION_LENGTH
      ? t('newProject.tooShort', { limit: MIN_DESCRIPTION_LENGTH })
      : undefined;
  }
  const error = isSubmitted ? findError() : undefined;

  function submitDescription(): void {
    setIsSubmitted(true);
    if (findError() === undefined) onSubmit(description);
  }

  return (
    <FieldFrame error={error}>
      <View
        style={[
          inputStyles.box,
          styles.box,
          isFocused && inputStyles.focused,
          error !== undefined && inputStyles.invalid,
        ]}
      >
        <View style={layout.row}>
          <BareTextInput
            multiline
            aria-label={t('newProject.heading')}
            placeholder={t('newProject.placeholder')}
            value={text}
            onChangeText={setText}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            style={styles.input}
          />
        </View>
        <View style={layout.wrappingRow}>
          <AppText
            variant="footnote"
            color={description.length > MAX_MESSAGE_LENGTH ? 'red' : 'secondary'}
          >
            {`${formatter.formatNumber(description.length)} / ${maxLengthText}`}
          </AppText>
          <Button
            isCompact
            icon="sparkles"
            label={t('newProject.build')}
            onPress={submitDescription}
            style={styles.button}
          />
        </View>
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'column',
    alignItems: 'stretch',
    gap: 0,
    paddingBottom: 14,
    borderRadius: RADII.card,
  },
  input: {
    minHeight: 100,
    maxHeight: 200,
    paddingTop: 14,
    lineHeight: 22,
    textAlignVertical: 'top',
  },
  button: { marginLeft: 'auto' },
});
