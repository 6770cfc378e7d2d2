// Questions that need an answer before anything else happens. Each sheet has a host of its own,
// so that its dialogs are drawn above it.
import {
  createContext,
  type ReactNode,
  use,
  useCallback,
  useEffect,
  useRef,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  useWindowDimensions,
  View,
} from 'react-native';

import { holdPage } from '@/device/browserHistory';
import { corners, sizes, spacing } from '@/theme';

import { ButtonRow } from './Button';
import { KeyboardScroll } from './KeyboardScroll';
import { Overlay, type OverlayProps } from './Overlay';
import { themed } from './styles';
import { Text } from './Text';
import { useAnnouncement } from './useAnnouncement';

interface DialogContent {
  title: string;
  message: string;
  /** The button that goes ahead. Without one, the dialog only informs. */
  proceed?: string;
  decline?: string;
  /** A third button, for a better way to go ahead. */
  offer?: string;
  isDestructive?: boolean;
}

type Answer = boolean | 'offer';
type Asked = DialogContent & { answer(given: Answer): void };

/** A longer one scrolls by itself, so that the buttons stay in sight. */
const LONG_MESSAGE = 400;

const AskContext = createContext<(content: DialogContent) => Promise<Answer>>(async () => false);

export const useConfirm = () => use(AskContext);

/** A card over a dimmed screen. Every kind of Back dismisses it, and leaves the screen alone. */
export function DialogFrame({
  label,
  onDismiss,
  allowsReload = true,
  children,
}: OverlayProps & { allowsReload?: boolean }) {
  const styles = useStyles();
  useEffect(() => holdPage(onDismiss, { allowsReload }), [allowsReload, onDismiss]);
  return (
    <Overlay label={label} onDismiss={onDismiss}>
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <KeyboardScroll contentContainerStyle={styles.centre}>
          <View style={styles.dialog}>{children}</View>
        </KeyboardScroll>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

function Dialog({ title, message, proceed, decline, offer, isDestructive, answer }: Asked) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const dismiss = () => answer(false);
  useAnnouncement(`${title} ${message}`);
  return (
    <DialogFrame label={title} onDismiss={dismiss}>
      <Text variant="heading" heading={2}>
        {title}
      </Text>
      <ScrollView
        tabIndex={message.length > LONG_MESSAGE ? 0 : undefined}
        nestedScrollEnabled
        style={message.length > LONG_MESSAGE && { maxHeight: height / 2 }}
      >
        <Text>{message}</Text>
      </ScrollView>
      <ButtonRow
        buttons={[
          { label: decline ?? t(proceed ? 'common.cancel' : 'common.ok'), onPress: dismiss },
          proceed !== undefined && {
            label: proceed,
            look: isDestructive ? 'danger' : offer ? 'plain' : 'main',
            onPress: () => answer(true),
          },
          offer !== undefined && { label: offer, look: 'main', onPress: () => answer('offer') },
        ]}
      />
    </DialogFrame>
  );
}

export function DialogHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [asked, setAsked] = useState<Asked | null>(null);
  const declineOpenQuestion = useRef(() => {});

  const ask = useCallback(
    (content: DialogContent) =>
      new Promise<Answer>((resolve) => {
        Keyboard.dismiss();
        declineOpenQuestion.current();
        declineOpenQuestion.current = () => resolve(false);
        const answer = (given: Answer) => {
          setAsked(null);
          resolve(given);
        };
        setAsked({ ...content, answer });
      }),
    []
  );

  return (
    <AskContext value={ask}>
      <View aria-hidden={asked !== null} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {asked && <Dialog {...asked} />}
    </AskContext>
  );
}

const useStyles = themed((colour) => ({
  fill: { flex: 1 },
  backdrop: { flex: 1, backgroundColor: colour.backdrop },
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: {
    width: '100%',
    maxWidth: 440,
    gap: spacing.lg,
    padding: spacing.xl,
    borderRadius: corners.card,
    borderWidth: sizes.outline,
    borderColor: colour.edge,
    backgroundColor: colour.card,
  },
}));
