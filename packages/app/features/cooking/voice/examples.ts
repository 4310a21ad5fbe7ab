/** What the help sheet offers to say. Commands are French whatever the interface's language. */
export const EXAMPLES = [
  { group: "steps", phrases: ["suivant", "précédent", "étape cinq"] },
  { group: "questions", phrases: ["répète", "ingrédients", "combien de sucre", "astuce", "aide"] },
  {
    group: "timers",
    phrases: [
      "lance le minuteur",
      "minuteur 10 minutes",
      "minuteur four 20 minutes",
      "il reste combien de temps",
      "ajoute 2 minutes",
      "pause minuteur",
      "reprends le minuteur deux",
      "stop minuteur",
    ],
  },
  { group: "video", phrases: ["pause vidéo", "lecture"] },
] as const;
