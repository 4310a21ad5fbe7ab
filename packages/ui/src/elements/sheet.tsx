import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet";
import {
  createContext,
  type Dispatch,
  type ReactElement,
  type ReactNode,
  type SetStateAction,
  use,
  useEffect,
  useRef,
  useState,
} from "react";
import { BackHandler, Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { XIcon } from "../icons";
import { announce } from "./announce";
import { RoundButton } from "./button";
import { BAR_FONT_SCALE, Heading } from "./text";

const CLOSED = -1;
const OPEN = 0;
const DOUBLE_TAP_MS = 400;

export const InsideSheet = createContext(false);
const SetOpenCount = createContext<Dispatch<SetStateAction<number>>>(() => {});

/** Shows sheets over its children, and hides those from screen readers meanwhile. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openCount, setOpenCount] = useState(0);
  return (
    <SetOpenCount value={setOpenCount}>
      <BottomSheetModalProvider>
        <View className="flex-1" collapsable={false} aria-hidden={openCount > 0}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenCount>
  );
}

export type SheetFrameProps = {
  title: string;
  closeLabel: string;
  onClose: () => void;
  children: ReactNode;
};

/** Open for as long as it is mounted: a modal dismissed while hidden would never open again. */
export function SheetFrame({
  title,
  closeLabel,
  onClose,
  children,
}: SheetFrameProps): ReactElement {
  const modal = useRef<BottomSheetModal>(null);
  const setOpenCount = use(SetOpenCount);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  useEffect(() => {
    // A sheet ignores a keyboard that it did not raise, and would open behind it.
    Keyboard.dismiss();
    modal.current?.present();
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [setOpenCount]);

  useEffect(() => announce(title), [title]);

  useEffect(() => {
    const androidBack = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose();
      return true;
    });
    return () => androidBack.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modal}
      // An unmounted sheet still slides away and reports it, by when another may have opened.
      onDismiss={() => modal.current && onClose()}
      // `onDismiss` is skipped when the sheet's height changes while it closes.
      onAnimate={(from, to) => from !== CLOSED && to === CLOSED && modal.current && onClose()}
      // As one accessible element, it would hide its content from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      topInset={insets.top}
      maxDynamicContentSize={height - insets.top - 24}
      keyboardBlurBehavior="restore"
    >
      <BottomSheetScrollView
        role="dialog"
        aria-label={title}
        aria-modal
        onAccessibilityEscape={onClose}
        stickyHeaderIndices={[0]}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingBottom: insets.bottom + 16 }}
      >
        <View>
          <View className="w-full max-w-2xl flex-row items-center gap-2 self-center bg-card px-4 pb-2">
            <Heading maxFontSizeMultiplier={BAR_FONT_SCALE} className="flex-1">
              {title}
            </Heading>
            <RoundButton look="soft" icon={XIcon} label={closeLabel} onPress={onClose} />
          </View>
        </View>
        <View className="w-full max-w-2xl gap-4 self-center px-4 pt-2">
          <InsideSheet value>{children}</InsideSheet>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

// The library's own backdrop, background and handle speak English to screen readers.

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  // The second half of a double tap lands here, and would close what the first half opened.
  const [closesOnPress, setClosesOnPress] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setClosesOnPress(true), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, []);

  return (
    <BottomSheetBackdrop
      {...props}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      accessibilityHint={null}
      appearsOnIndex={OPEN}
      disappearsOnIndex={CLOSED}
      pressBehavior={closesOnPress ? "close" : OPEN}
    />
  );
}

function Background({ style }: BottomSheetBackgroundProps): ReactElement {
  return <View style={style} className="pointer-events-none rounded-t-3xl bg-card" />;
}

function Handle(): ReactElement {
  return <View className="my-2 h-1 w-10 self-center rounded-full bg-outline" />;
}
