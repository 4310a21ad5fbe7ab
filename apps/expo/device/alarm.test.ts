import { createAudioPlayer } from "expo-audio";
import { notificationAsync } from "expo-haptics";
import { createAlarm } from "./alarm";

jest.mock("expo-audio", () => ({ createAudioPlayer: jest.fn() }));
jest.mock("expo-haptics");
jest.useFakeTimers();

function setUp() {
  jest.clearAllMocks();
  jest.clearAllTimers();
  const player = {
    loop: false,
    play: jest.fn(),
    pause: jest.fn(),
    seekTo: jest.fn(async () => {}),
  };
  jest.mocked(createAudioPlayer).mockReturnValue(player);
  jest.mocked(notificationAsync).mockResolvedValue();
  return { alarm: createAlarm(), player };
}

test("one player is kept, and it leaves the audio session open for the microphone", () => {
  const { alarm } = setUp();
  alarm.preview("bell");
  alarm.ring("bell");
  expect(jest.mocked(createAudioPlayer).mock.calls).toEqual([
    [expect.anything(), { keepAudioSessionActive: true }],
  ]);
});

test("ringing loops from the start, and asking again does not restart it", () => {
  const { alarm, player } = setUp();
  alarm.ring("bell");
  alarm.ring("bell");
  expect(player).toMatchObject({ loop: true, muted: false });
  expect(player.seekTo.mock.calls).toEqual([[0]]);
});

test("the phone vibrates until the alarm stops", () => {
  const { alarm } = setUp();
  alarm.ring("bell");
  jest.advanceTimersByTime(3000);
  alarm.stop();
  jest.advanceTimersByTime(3000);
  expect(notificationAsync).toHaveBeenCalledTimes(3);
});

test("a stopped alarm stays silent if the library resumes it", () => {
  const { alarm, player } = setUp();
  alarm.ring("bell");
  alarm.stop();
  expect(player).toMatchObject({ loop: false, muted: true });
});

test("a preview plays once", () => {
  const { alarm, player } = setUp();
  alarm.preview("cuckoo");
  expect(player.play).toHaveBeenCalledTimes(1);
  expect(player.loop).toBe(false);
});

test("a preview does not cut off a ringing timer", () => {
  const { alarm, player } = setUp();
  alarm.ring("bell");
  alarm.preview("cuckoo");
  expect(player.pause).not.toHaveBeenCalled();
});
