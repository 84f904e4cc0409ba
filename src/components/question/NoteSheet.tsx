import { useContext, useEffect, useRef, useState, type ReactElement } from 'react';
import { TextInput } from 'react-native';
import { limitEdit, NOTE_LIMIT, noteLength } from '../../domain/progress/note';
import { useMarks, useSaveNote } from '../../hooks/queries/marks';
import { useRuntime } from '../../hooks/runtime';
import { useTexts } from '../../i18n/texts';
import { themedStyles, useTheme } from '../../theme/theme';
import { radius, size, space, typeScale } from '../../theme/tokens';
import { Footer } from '../layout/Bar';
import { Loaded } from '../layout/Loaded';
import { IsModalShown } from '../overlay/OverlayModal';
import { Sheet } from '../overlay/Sheet';
import { Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';
import { Text } from '../ui/Text';

export function NoteSheet({ questionId }: { questionId: string }): ReactElement {
  const { t } = useTexts();
  const { overlay } = useRuntime();
  const { colors } = useTheme();
  const styles = useStyles();
  const marks = useMarks();
  const stored = marks.data?.notes.get(questionId) ?? '';
  const saveNote = useSaveNote(questionId, stored);
  const [draft = stored, setDraft] = useState<string>();
  const length = noteLength(draft);

  // With autoFocus, which comes before the Modal's window, Android often brings no keyboard.
  const input = useRef<TextInput>(null);
  const canFocus = useContext(IsModalShown) && marks.data !== undefined;
  useEffect(() => {
    if (canFocus) {
      input.current?.focus();
    }
  }, [canFocus]);

  async function save(text: string): Promise<void> {
    if (await saveNote(text)) {
      overlay.close();
    }
  }

  async function askAboutEdit(): Promise<void> {
    const choice = await overlay.ask({
      icon: 'note',
      title: t('note.unsavedTitle'),
      message: t('note.unsavedMessage'),
      choices: {
        confirm: t('note.save'),
        alternative: t('note.discard'),
        dismiss: t('note.keepEditing'),
      },
    });
    if (choice === 'confirm') {
      await save(draft);
    } else if (choice === 'alternative') {
      overlay.close();
    }
  }

  return (
    <Sheet title={t('note.title')} onDismiss={draft === stored ? undefined : askAboutEdit}>
      <Loaded query={marks}>
        {() => (
          <>
            <TextInput
              ref={input}
              testID="note-input"
              multiline
              aria-label={t('note.title')}
              placeholder={t('note.placeholder')}
              placeholderTextColor={colors.muted}
              value={draft}
              onChangeText={text => setDraft(limitEdit(draft, text))}
              style={styles.input}
            />
            <Footer>
              <Text
                testID="note-counter"
                variant="caption"
                color={length < NOTE_LIMIT ? 'muted' : 'danger'}
                style={styles.counter}
              >
                {`${length}/${NOTE_LIMIT}`}
              </Text>
              <ButtonRow>
                <Button
                  testID="note-delete"
                  kind="secondary"
                  label={t('note.delete')}
                  disabled={stored === ''}
                  onPress={() => save('')}
                />
                <Button testID="note-save" label={t('note.save')} onPress={() => save(draft)} />
              </ButtonRow>
            </Footer>
          </>
        )}
      </Loaded>
    </Sheet>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  // The field gives way to the keyboard, so that the buttons stay above it.
  input: {
    ...typeScale.body,
    flexBasis: 180,
    flexShrink: 1,
    minHeight: size.touch,
    marginHorizontal: space.md,
    padding: space.gap,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.outline,
    color: colors.text,
    verticalAlign: 'top',
  },
  counter: { textAlign: 'right' },
}));
