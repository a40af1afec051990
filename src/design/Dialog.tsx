import { createContext, use, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard, View } from 'react-native';
import { strings } from '@/i18n/strings';
import { Button, type ButtonVariant } from './Button';
import { Divider } from './Card';
import { Icon } from './Icon';
import { CheckIcon, type IconComponent } from './icons';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

export interface DialogChoice<Value> {
  readonly value: Value;
  readonly label: string;
  readonly detail?: string;
  readonly icon?: IconComponent;
  readonly isSelected?: boolean;
}

export interface DialogRequest<Value> {
  readonly title: string;
  readonly message?: string;
  /** Displayed as a list. */
  readonly choices?: readonly DialogChoice<Value>[];
  readonly buttons?: readonly {
    readonly value: Value;
    readonly label: string;
    readonly variant?: ButtonVariant;
  }[];
  readonly cancelLabel?: string;
}

/** Resolves after the dialog has closed, with the chosen value or undefined if it was cancelled. */
export type ShowDialog = <const Value>(request: DialogRequest<Value>) => Promise<Value | undefined>;

const DialogContext = createContext<ShowDialog | null>(null);

export function useDialog(): ShowDialog {
  const showDialog = use(DialogContext);
  if (!showDialog) throw new Error('useDialog requires a DialogProvider');
  return showDialog;
}

/** Wraps each screen, because iOS presents a modal only from the topmost screen. */
export function DialogProvider({
  isFocused = true,
  children,
}: {
  isFocused?: boolean;
  children: ReactNode;
}) {
  const [dialog, setDialog] = useState<ReactNode>(null);
  const cancelOpenDialog = useRef<(() => void) | null>(null);
  const dialogCount = useRef(0);

  // iOS dismisses the dialog without an event when a link opens another screen.
  useEffect(() => {
    if (!isFocused) cancelOpenDialog.current?.();
  }, [isFocused]);

  function showDialog<Value>(request: DialogRequest<Value>): Promise<Value | undefined> {
    // A double tap must not replace the dialog that its first tap opened.
    if (cancelOpenDialog.current) return Promise.resolve(undefined);
    dialogCount.current += 1;
    Keyboard.dismiss();

    return new Promise((resolve) => {
      function closeDialog(value?: Value) {
        cancelOpenDialog.current = null;
        setDialog(null);
        resolve(value);
      }
      cancelOpenDialog.current = closeDialog;
      setDialog(<Dialog key={dialogCount.current} request={request} onClosed={closeDialog} />);
    });
  }

  return (
    <DialogContext value={showDialog}>
      {children}
      {dialog}
    </DialogContext>
  );
}

interface DialogProps<Value> {
  readonly request: DialogRequest<Value>;
  readonly onClosed: (value: Value | undefined) => void;
}

function Dialog<Value>({ request, onClosed }: DialogProps<Value>) {
  const [answer, setAnswer] = useState<{ value?: Value } | null>(null);
  const answerWith = (value?: Value) => setAnswer((previous) => previous ?? { value });
  return (
    <Sheet
      title={request.title}
      isVisible={answer === null}
      onRequestClose={() => answerWith()}
      onHidden={() => onClosed(answer?.value)}
    >
      {request.message !== undefined && <Text color="secondaryText">{request.message}</Text>}
      {request.choices && (
        <View>
          {request.choices.map(({ value, label, detail, icon, isSelected }, index) => (
            <View key={index}>
              {index > 0 && <Divider />}
              <ListRow
                role={isSelected === undefined ? 'button' : 'radio'}
                aria-checked={isSelected}
                icon={icon}
                title={label}
                subtitle={detail}
                trailing={isSelected && <Icon icon={CheckIcon} size={20} />}
                onPress={() => answerWith(value)}
              />
            </View>
          ))}
        </View>
      )}
      {request.buttons?.map(({ value, label, variant }) => (
        <Button key={label} label={label} variant={variant} onPress={() => answerWith(value)} />
      ))}
      <Button
        label={request.cancelLabel ?? strings.common.cancel}
        variant={request.buttons ? 'plain' : 'tinted'}
        onPress={answerWith}
      />
    </Sheet>
  );
}
