import { screen } from "@testing-library/react-native";
import { videoPlayer } from "../fakes/expo-video";
import { launch, press } from "../support/app";
import { offlinePhoneWithRealCatalogue } from "../support/real-catalogue";

test("a lesson plays its gesture", async () => {
  await launch("/lessons");
  await press(/Blanchir des jaunes/);
  expect(videoPlayer).toMatchObject({
    playing: true,
    source: { uri: "https://mitron.example/media/blanchir.mp4" },
  });
});

test("a lesson leads to the recipes that practise it", async () => {
  await launch("/lesson/blanchir");
  await press("Cake");
  expect(screen.getByRole("button", { name: "Start cooking" })).toBeOnTheScreen();
});

test("the utensil guide opens from the lessons", async () => {
  await launch("/lessons", offlinePhoneWithRealCatalogue());
  await press(/Utensil guide/);
  expect(screen.getByRole("heading", { name: /^balance$/i })).toBeOnTheScreen();
});
