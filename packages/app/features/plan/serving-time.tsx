import { Card, Chip, Stepper, Text } from "@mitron/ui";
import dayjs, { type Dayjs } from "dayjs";
import type { ComponentProps, ReactElement } from "react";
import { View } from "react-native";
import { useMessages } from "../../messages/bilingual";
import { planMessages } from "../../messages/plan";
import { timeMessages } from "../../messages/time";

const USUAL_HOURS = [9, 13, 16, 20];

export function ServingTime({
  serveAt,
  onChange,
}: {
  serveAt: number;
  onChange: (serveAt: number) => void;
}): ReactElement {
  const messages = useMessages(planMessages);
  const time = useMessages(timeMessages);
  const moment = dayjs(serveAt);

  function move(label: string, target: Dayjs): ComponentProps<typeof Stepper>["up"] {
    return {
      label,
      disabled: target.isBefore(dayjs(), "day"),
      onPress: () => onChange(target.valueOf()),
    };
  }

  return (
    <Card className="gap-2 p-4">
      <Text look="detail" className="text-center font-medium">
        {messages.serveAt}
      </Text>
      <Stepper
        value={time.day(serveAt)}
        down={move(messages.dayBefore, moment.subtract(1, "day"))}
        up={move(messages.dayAfter, moment.add(1, "day"))}
      />
      <Stepper
        value={time.clock(serveAt)}
        down={move(messages.earlier, moment.subtract(15, "minute"))}
        up={move(messages.later, moment.add(15, "minute"))}
      />
      <View className="flex-row gap-2">
        {USUAL_HOURS.map((hour) => moment.hour(hour).minute(0).valueOf()).map((at) => (
          <Chip
            key={at}
            role="radio"
            label={time.clock(at)}
            checked={at === serveAt}
            className="flex-1 px-0"
            onPress={() => onChange(at)}
          />
        ))}
      </View>
    </Card>
  );
}
