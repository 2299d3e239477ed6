// Written by `npm run films:words`.
export default {
  "finish": [
    {
      "lines": [
        "Lock your arms, move the bar back to the uprights, then lower it onto the hooks."
      ],
      "exerciseIds": [
        "barbell-bench-press"
      ]
    },
    {
      "lines": [
        "Lower the weight to your chest, tuck your chin and rock up to sitting."
      ],
      "exerciseIds": [
        "dumbbell-bench-press"
      ]
    },
    {
      "lines": [
        "Let the weight down gently before you let go."
      ],
      "exerciseIds": [
        "machine-chest-press",
        "leg-extension"
      ]
    },
    {
      "lines": [
        "Roll your wrists to hook the bar, and check that it holds."
      ],
      "exerciseIds": [
        "smith-machine-bench-press",
        "smith-machine-squat"
      ]
    },
    {
      "lines": [
        "Come back to your knees, bring one foot forward and stand."
      ],
      "exerciseIds": [
        "push-up",
        "plank"
      ]
    },
    {
      "lines": [
        "Put your feet back on the box before you let go, and step down."
      ],
      "exerciseIds": [
        "dip",
        "pull-up"
      ]
    },
    {
      "lines": [
        "Walk in until the bar touches both uprights, then lower it onto the hooks."
      ],
      "exerciseIds": [
        "barbell-overhead-press",
        "barbell-back-squat",
        "barbell-romanian-deadlift"
      ]
    },
    {
      "lines": [
        "Lower the weight to the floor with a flat back, then let go."
      ],
      "exerciseIds": [
        "one-arm-kettlebell-press",
        "barbell-row",
        "barbell-deadlift"
      ]
    },
    {
      "lines": [
        "Stand up with the bar until the stack rests, then let go."
      ],
      "exerciseIds": [
        "lat-pulldown"
      ]
    },
    {
      "lines": [
        "Guide the cable back until the stack rests, then let go."
      ],
      "exerciseIds": [
        "half-kneeling-one-arm-pulldown",
        "kneeling-rope-pulldown",
        "standing-cable-row",
        "cable-front-raise",
        "cable-lateral-raise",
        "face-pull",
        "cable-upright-row",
        "cable-shrug",
        "cable-curl",
        "rope-hammer-curl",
        "bayesian-cable-curl",
        "reverse-cable-curl",
        "one-arm-cable-curl",
        "cable-wrist-curl",
        "cable-pushdown",
        "rope-pushdown"
      ]
    },
    {
      "lines": [
        "Walk in until the band is slack before you let go."
      ],
      "exerciseIds": [
        "band-lat-pulldown",
        "one-arm-band-row",
        "band-reverse-fly",
        "band-face-pull"
      ]
    },
    {
      "lines": [
        "Let the weights hang, stand up off the pad and put them back."
      ],
      "exerciseIds": [
        "chest-supported-dumbbell-row"
      ]
    },
    {
      "lines": [
        "Finish the last rep in control before you relax."
      ],
      "exerciseIds": [
        "seated-cable-row"
      ]
    },
    {
      "lines": [
        "Lower your hands until the band is slack, and only then step off it."
      ],
      "exerciseIds": [
        "bent-over-band-row",
        "band-lateral-raise",
        "band-front-raise",
        "band-shrug",
        "band-curl",
        "band-hammer-curl"
      ]
    },
    {
      "lines": [
        "Walk each handle back until its stack rests. Never let one fly."
      ],
      "exerciseIds": [
        "cable-reverse-fly",
        "cable-y-raise",
        "high-cable-curl"
      ]
    },
    {
      "lines": [
        "Step up to the stand, and bend your knees to put the weight down."
      ],
      "exerciseIds": [
        "dumbbell-curl",
        "goblet-squat"
      ]
    },
    {
      "lines": [
        "Press up, swing the catches in and feel them take the sled before your feet come off."
      ],
      "exerciseIds": [
        "leg-press"
      ]
    },
    {
      "lines": [
        "Rest a moment, then sit up before you stand."
      ],
      "exerciseIds": [
        "glute-bridge",
        "side-lying-hip-abduction"
      ]
    },
    {
      "lines": [
        "Lower your hips, straighten your legs and roll the bar off towards your feet."
      ],
      "exerciseIds": [
        "barbell-hip-thrust"
      ]
    }
  ],
  "stuck": [
    {
      "lines": [
        "If the bar stalls, lower it to your chest and flatten your back: the safety arms take it.",
        "Roll it towards your hips, never your neck, and sit up."
      ],
      "exerciseIds": [
        "barbell-bench-press"
      ]
    },
    {
      "lines": [
        "If a rep stalls, lower the dumbbells and pull them in to your chest. Never drop them out wide.",
        "Tip them towards your thighs and let their weight rock you up."
      ],
      "exerciseIds": [
        "dumbbell-bench-press"
      ]
    },
    {
      "lines": [
        "If the bar stalls, roll your wrists until the hooks catch.",
        "Let go only once it hangs. If you miss, the stops take it."
      ],
      "exerciseIds": [
        "smith-machine-bench-press",
        "smith-machine-squat"
      ]
    },
    {
      "lines": [
        "If you cannot stand up, sink straight down until the safety arms take the bar.",
        "Let go, move out from under it and stand. Unload the bar before you lift it back."
      ],
      "exerciseIds": [
        "barbell-back-squat"
      ]
    },
    {
      "lines": [
        "If the sled stalls, keep your hips down and lower it onto the stops.",
        "Take your feet off only once it rests there, then unload it."
      ],
      "exerciseIds": [
        "leg-press"
      ]
    }
  ]
};
