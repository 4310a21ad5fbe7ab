import { BAR_FONT_SCALE, colours, Heading, mergeClasses, RoundButton } from "@mitron/ui";
import { ArrowLeftIcon } from "@mitron/ui/icons";
import { LinearGradient } from "expo-linear-gradient";
import { BottomTabBarHeightContext } from "expo-router/js-tabs";
import { type ReactElement, type ReactNode, use } from "react";
import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useMessages } from "../messages/bilingual";
import { commonMessages } from "../messages/common";
import { goBack } from "../navigation";
import { TimerBar } from "./timing/timer-bar";

type PageProps = {
  children: ReactNode;
  /** Pinned under the content and the timers. */
  footer?: ReactNode;
  /** For a page with a text field. Edge-to-edge Android does not make room by itself. */
  avoidsKeyboard?: boolean;
};

export function Page({ children, footer, avoidsKeyboard = false }: PageProps): ReactElement {
  const insets = useSafeAreaInsets();
  const hasTabBar = use(BottomTabBarHeightContext) !== undefined;
  return (
    <LinearGradient colors={[colours.page, colours.wash]} style={{ flex: 1 }}>
      <KeyboardAvoidingView enabled={avoidsKeyboard} behavior="padding" style={{ flex: 1 }}>
        <View
          className="w-full max-w-2xl flex-1 self-center"
          style={{ paddingTop: insets.top, paddingBottom: hasTabBar ? 0 : insets.bottom }}
        >
          <View className="flex-1">{children}</View>
          <TimerBar />
          {footer ? <View className="flex-row gap-2 px-4 pb-3 pt-2">{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </LinearGradient>
  );
}

export function PageScroll({
  children,
  className,
}: {
  children: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={mergeClasses("gap-6 px-4 pb-8 pt-2", className)}
    >
      {children}
    </ScrollView>
  );
}

type HeaderProps = { title?: string; children?: ReactNode };

export function BackHeader({ title, children }: HeaderProps): ReactElement {
  const messages = useMessages(commonMessages);
  return (
    <View className="flex-row items-center gap-1 py-1 pl-1 pr-4">
      <RoundButton icon={ArrowLeftIcon} label={messages.back} onPress={goBack} />
      <View className="flex-1">
        {title ? (
          <Heading numberOfLines={2} maxFontSizeMultiplier={BAR_FONT_SCALE}>
            {title}
          </Heading>
        ) : null}
      </View>
      {children}
    </View>
  );
}

export function TabHeader({ title, children }: HeaderProps): ReactElement {
  return (
    <View className="min-h-16 flex-row items-center gap-2 px-4 pt-2">
      <Heading look="title" maxFontSizeMultiplier={BAR_FONT_SCALE} className="flex-1">
        {title}
      </Heading>
      {children}
    </View>
  );
}
