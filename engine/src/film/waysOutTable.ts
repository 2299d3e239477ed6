// Written by `npm run films:words`.
export default {
  "finish": [
    {
      "lines": [
        "Lock your arms, move the bar back to the uprights, then lower it onto the hooks."
      ],
      "exerciseIds": [
        "barbell-bench-press",
        "incline-barbell-bench-press",
        "decline-barbell-bench-press",
        "close-grip-bench-press",
        "reverse-grip-bench-press",
        "barbell-floor-press",
        "wide-grip-bench-press",
        "seated-barbell-overhead-press",
        "jm-press"
      ]
    },
    {
      "lines": [
        "Lower the dumbbells to your chest, tuck your chin and rock up to sitting."
      ],
      "exerciseIds": [
        "dumbbell-bench-press",
        "incline-dumbbell-press",
        "decline-dumbbell-press",
        "dumbbell-floor-press",
        "neutral-grip-dumbbell-bench-press",
        "incline-neutral-grip-dumbbell-press",
        "dumbbell-squeeze-press",
        "dumbbell-fly",
        "incline-dumbbell-fly",
        "decline-dumbbell-fly",
        "dumbbell-floor-fly",
        "dumbbell-skull-crusher",
        "tate-press",
        "dumbbell-floor-skull-crusher"
      ]
    },
    {
      "lines": [
        "Lower the weight to your chest, tuck your chin and rock up to sitting."
      ],
      "exerciseIds": [
        "one-arm-dumbbell-bench-press",
        "one-arm-kettlebell-floor-press",
        "two-hand-kettlebell-floor-press",
        "dumbbell-pullover",
        "kettlebell-floor-pullover",
        "barbell-pullover",
        "dumbbell-floor-pullover",
        "ez-bar-skull-crusher",
        "incline-barbell-skull-crusher",
        "barbell-skull-crusher"
      ]
    },
    {
      "lines": [
        "Let the weight down gently before you let go."
      ],
      "exerciseIds": [
        "machine-chest-press",
        "incline-machine-press",
        "plate-loaded-chest-press",
        "seated-dip-machine",
        "machine-shoulder-press",
        "plate-loaded-shoulder-press",
        "machine-pulldown",
        "machine-row",
        "machine-high-row",
        "chest-supported-t-bar-row",
        "plate-loaded-row",
        "plate-loaded-low-row",
        "pec-deck",
        "machine-pullover",
        "machine-lateral-raise",
        "reverse-pec-deck",
        "machine-preacher-curl",
        "machine-curl",
        "machine-triceps-extension",
        "leg-extension",
        "seated-leg-curl",
        "machine-torso-rotation"
      ]
    },
    {
      "lines": [
        "Roll your wrists to hook the bar, and check that it holds."
      ],
      "exerciseIds": [
        "smith-machine-bench-press",
        "smith-machine-incline-press",
        "smith-machine-close-grip-bench-press",
        "smith-machine-shoulder-press",
        "smith-machine-row",
        "smith-machine-shrug",
        "smith-machine-squat",
        "smith-machine-bulgarian-split-squat",
        "smith-machine-reverse-lunge",
        "smith-machine-romanian-deadlift",
        "smith-machine-calf-raise"
      ]
    },
    {
      "lines": [
        "Walk each handle back until its stack rests. Never let one fly."
      ],
      "exerciseIds": [
        "standing-cable-chest-press",
        "cable-bench-press",
        "cable-crossover",
        "low-to-high-cable-fly",
        "lying-cable-fly",
        "cable-reverse-fly",
        "cable-y-raise",
        "high-cable-curl",
        "cross-cable-triceps-extension"
      ]
    },
    {
      "lines": [
        "Guide the cable back until the stack rests, then let go."
      ],
      "exerciseIds": [
        "one-arm-cable-chest-press",
        "half-kneeling-one-arm-pulldown",
        "kneeling-rope-pulldown",
        "standing-cable-row",
        "straight-arm-pulldown",
        "rope-straight-arm-pulldown",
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
        "rope-pushdown",
        "one-arm-reverse-grip-pushdown",
        "overhead-cable-triceps-extension",
        "cable-triceps-kickback",
        "one-arm-cable-pushdown",
        "cable-crunch",
        "cable-woodchop",
        "cable-twist",
        "pallof-press"
      ]
    },
    {
      "lines": [
        "Walk in until the band is slack before you let go."
      ],
      "exerciseIds": [
        "band-chest-press",
        "band-lat-pulldown",
        "one-arm-band-row",
        "band-chest-fly",
        "band-straight-arm-pulldown",
        "one-arm-band-fly",
        "band-reverse-fly",
        "band-face-pull",
        "band-pushdown",
        "band-overhead-triceps-extension",
        "band-woodchop",
        "band-pallof-press"
      ]
    },
    {
      "lines": [
        "Straighten your arms, walk your feet in and stand."
      ],
      "exerciseIds": [
        "incline-push-up",
        "incline-pike-push-up",
        "bodyweight-triceps-extension"
      ]
    },
    {
      "lines": [
        "Come back to your knees, bring one foot forward and stand."
      ],
      "exerciseIds": [
        "knee-push-up",
        "push-up",
        "wide-push-up",
        "diamond-push-up",
        "spiderman-push-up",
        "archer-push-up",
        "pike-push-up",
        "band-push-up",
        "prone-lat-pull",
        "prone-w-raise",
        "floor-y-raise",
        "reverse-snow-angel",
        "donkey-kick",
        "fire-hydrant",
        "bird-dog",
        "prone-back-extension",
        "superman",
        "alternating-superman"
      ]
    },
    {
      "lines": [
        "Step down from the bench one foot at a time, then stand up slowly."
      ],
      "exerciseIds": [
        "decline-push-up",
        "feet-elevated-pike-push-up"
      ]
    },
    {
      "lines": [
        "Come back to your knees and let go before you stand."
      ],
      "exerciseIds": [
        "deficit-push-up",
        "renegade-row",
        "ab-wheel-rollout",
        "barbell-rollout"
      ]
    },
    {
      "lines": [
        "Put both hands down, then your knees, before you stand."
      ],
      "exerciseIds": [
        "one-arm-push-up",
        "kettlebell-plank-drag"
      ]
    },
    {
      "lines": [
        "Put your feet back on the box before you let go, and step down."
      ],
      "exerciseIds": [
        "dip",
        "pull-up",
        "chin-up",
        "neutral-grip-pull-up",
        "wide-grip-pull-up",
        "band-assisted-pull-up",
        "l-sit-pull-up",
        "archer-pull-up",
        "dip-bar-knee-raise",
        "dip-bar-leg-raise",
        "hanging-knee-raise",
        "hanging-leg-raise"
      ]
    },
    {
      "lines": [
        "With the pad at the top, step off one foot at a time before you let go."
      ],
      "exerciseIds": [
        "assisted-dip"
      ]
    },
    {
      "lines": [
        "Press up, and slide your hips back onto the bench before you let go."
      ],
      "exerciseIds": [
        "bench-dip"
      ]
    },
    {
      "lines": [
        "Straighten your arms and push yourself upright."
      ],
      "exerciseIds": [
        "wall-push-up",
        "wall-triceps-extension"
      ]
    },
    {
      "lines": [
        "Walk in until the bar touches both uprights, then lower it onto the hooks."
      ],
      "exerciseIds": [
        "barbell-overhead-press",
        "push-press",
        "barbell-shrug",
        "barbell-back-squat",
        "barbell-front-squat",
        "barbell-box-squat",
        "zercher-squat",
        "overhead-squat",
        "barbell-bulgarian-split-squat",
        "barbell-reverse-lunge",
        "barbell-lunge",
        "barbell-romanian-deadlift",
        "barbell-good-morning",
        "barbell-calf-raise"
      ]
    },
    {
      "lines": [
        "Lower the dumbbells to your shoulders, then to your thighs, before you stand."
      ],
      "exerciseIds": [
        "seated-dumbbell-shoulder-press",
        "arnold-press",
        "seated-neutral-grip-dumbbell-press"
      ]
    },
    {
      "lines": [
        "Step up to the stand, and bend your knees to put the weight down."
      ],
      "exerciseIds": [
        "standing-dumbbell-shoulder-press",
        "one-arm-dumbbell-shoulder-press",
        "bent-over-dumbbell-row",
        "barbell-rear-delt-row",
        "split-stance-dumbbell-row",
        "standing-upward-dumbbell-fly",
        "dumbbell-front-raise",
        "barbell-front-raise",
        "dumbbell-lateral-raise",
        "one-arm-dumbbell-lateral-raise",
        "bent-over-reverse-fly",
        "barbell-upright-row",
        "dumbbell-upright-row",
        "dumbbell-shrug",
        "plate-front-raise",
        "dumbbell-curl",
        "hammer-curl",
        "cross-body-hammer-curl",
        "barbell-curl",
        "ez-bar-curl",
        "reverse-barbell-curl",
        "kettlebell-curl",
        "reverse-dumbbell-curl",
        "one-arm-overhead-dumbbell-extension",
        "kettlebell-overhead-triceps-extension",
        "goblet-squat",
        "goblet-box-squat",
        "heels-elevated-goblet-squat",
        "dumbbell-squat",
        "dumbbell-front-squat",
        "dumbbell-sumo-squat",
        "dumbbell-split-squat",
        "bulgarian-split-squat",
        "dumbbell-reverse-lunge",
        "dumbbell-lunge",
        "walking-lunge",
        "goblet-curtsy-lunge",
        "goblet-lateral-lunge",
        "dumbbell-step-up",
        "dumbbell-deadlift",
        "dumbbell-romanian-deadlift",
        "dumbbell-stiff-leg-deadlift",
        "staggered-stance-romanian-deadlift",
        "dumbbell-single-leg-romanian-deadlift",
        "dumbbell-good-morning",
        "dumbbell-calf-raise",
        "single-leg-dumbbell-calf-raise",
        "dumbbell-woodchop",
        "dumbbell-side-bend"
      ]
    },
    {
      "lines": [
        "Stand up with the weight at your shoulder, then put it back."
      ],
      "exerciseIds": [
        "half-kneeling-dumbbell-press"
      ]
    },
    {
      "lines": [
        "Lower the weight to the floor with a flat back, then let go."
      ],
      "exerciseIds": [
        "one-arm-kettlebell-press",
        "double-kettlebell-press",
        "bottoms-up-kettlebell-press",
        "barbell-row",
        "underhand-barbell-row",
        "pendlay-row",
        "one-arm-kettlebell-row",
        "kettlebell-gorilla-row",
        "two-hand-kettlebell-row",
        "trap-bar-shrug",
        "kettlebell-upright-row",
        "kettlebell-goblet-squat",
        "single-arm-kettlebell-front-squat",
        "double-kettlebell-front-squat",
        "kettlebell-reverse-lunge",
        "kettlebell-deadlift",
        "kettlebell-suitcase-deadlift",
        "barbell-deadlift",
        "sumo-deadlift",
        "trap-bar-deadlift",
        "deficit-deadlift",
        "hang-power-clean",
        "power-clean",
        "squat-clean",
        "clean-and-jerk",
        "power-snatch",
        "snatch",
        "kettlebell-romanian-deadlift",
        "barbell-stiff-leg-deadlift",
        "kettlebell-single-leg-romanian-deadlift"
      ]
    },
    {
      "lines": [
        "Lower the bar to your shoulders, then set it on the safety arms."
      ],
      "exerciseIds": [
        "z-press"
      ]
    },
    {
      "lines": [
        "Lower the end of the bar to the floor with a flat back, then let go."
      ],
      "exerciseIds": [
        "standing-landmine-press",
        "half-kneeling-landmine-press",
        "t-bar-row",
        "meadows-row",
        "landmine-squat"
      ]
    },
    {
      "lines": [
        "Let the band go slack before you step off it, or it snaps up at you."
      ],
      "exerciseIds": [
        "band-overhead-press",
        "bent-over-band-row",
        "low-to-high-band-fly",
        "band-lateral-raise",
        "band-front-raise",
        "band-shrug",
        "band-curl",
        "band-hammer-curl",
        "band-squat",
        "band-split-squat",
        "band-deadlift",
        "band-romanian-deadlift",
        "band-calf-raise"
      ]
    },
    {
      "lines": [
        "Let the pad rise, then step off one foot at a time before you let go."
      ],
      "exerciseIds": [
        "assisted-pull-up",
        "assisted-chin-up"
      ]
    },
    {
      "lines": [
        "Keep hold as you stand up, and let go only once the stack rests."
      ],
      "exerciseIds": [
        "lat-pulldown",
        "close-grip-lat-pulldown",
        "reverse-grip-lat-pulldown",
        "one-arm-lat-pulldown",
        "wide-grip-lat-pulldown"
      ]
    },
    {
      "lines": [
        "Step down from the box, one foot at a time, before you let go."
      ],
      "exerciseIds": [
        "foot-assisted-pull-up"
      ]
    },
    {
      "lines": [
        "Let the weight hang, stand up with it and put it back."
      ],
      "exerciseIds": [
        "one-arm-dumbbell-row",
        "spider-curl",
        "one-arm-dumbbell-preacher-curl",
        "dumbbell-triceps-kickback"
      ]
    },
    {
      "lines": [
        "Let the weights hang, stand up off the pad and put them back."
      ],
      "exerciseIds": [
        "chest-supported-dumbbell-row",
        "dumbbell-rear-delt-row",
        "chest-supported-reverse-fly",
        "incline-y-raise",
        "kelso-shrug"
      ]
    },
    {
      "lines": [
        "Set the weight down where you took it, and only then let go."
      ],
      "exerciseIds": [
        "dumbbell-seal-row",
        "chest-supported-barbell-row",
        "prone-t-raise",
        "ez-bar-preacher-curl",
        "barbell-preacher-curl",
        "preacher-hammer-curl",
        "barbell-spider-curl"
      ]
    },
    {
      "lines": [
        "Sit down on the floor before you let go of the bar."
      ],
      "exerciseIds": [
        "bent-knee-inverted-row",
        "inverted-row",
        "feet-elevated-inverted-row"
      ]
    },
    {
      "lines": [
        "Lean in from the hips until the stack rests, then let go."
      ],
      "exerciseIds": [
        "seated-cable-row",
        "wide-grip-cable-row",
        "one-arm-seated-cable-row"
      ]
    },
    {
      "lines": [
        "Bend your knees until the band is slack before you take it off your feet."
      ],
      "exerciseIds": [
        "seated-band-row"
      ]
    },
    {
      "lines": [
        "Step back until you stand upright, and only then let go."
      ],
      "exerciseIds": [
        "doorway-row",
        "towel-row"
      ]
    },
    {
      "lines": [
        "Lower your hips to the floor and slide out before you sit up."
      ],
      "exerciseIds": [
        "table-row"
      ]
    },
    {
      "lines": [
        "Bring the weight to your thighs, stand up with it and put it back."
      ],
      "exerciseIds": [
        "seated-lateral-raise",
        "incline-side-lying-lateral-raise",
        "seated-reverse-fly",
        "side-lying-rear-delt-raise",
        "seated-alternating-dumbbell-curl",
        "incline-dumbbell-curl",
        "concentration-curl",
        "dumbbell-wrist-curl",
        "reverse-wrist-curl",
        "barbell-wrist-curl",
        "barbell-reverse-wrist-curl",
        "seated-overhead-dumbbell-extension"
      ]
    },
    {
      "lines": [
        "Bring your hands together until the band is slack, then lower it."
      ],
      "exerciseIds": [
        "band-pull-apart"
      ]
    },
    {
      "lines": [
        "Bend your knees until the weight rests, then let go."
      ],
      "exerciseIds": [
        "machine-shrug",
        "behind-the-back-wrist-curl"
      ]
    },
    {
      "lines": [
        "Ease off the pressure before you let go, then change arms."
      ],
      "exerciseIds": [
        "self-resisted-curl"
      ]
    },
    {
      "lines": [
        "Stand tall after the last rep, then lower your arms."
      ],
      "exerciseIds": [
        "bodyweight-box-squat",
        "bodyweight-squat",
        "bodyweight-good-morning"
      ]
    },
    {
      "lines": [
        "Turn the catches in, and lower the weight onto them before you duck out."
      ],
      "exerciseIds": [
        "hack-squat",
        "machine-squat",
        "pendulum-squat"
      ]
    },
    {
      "lines": [
        "Squat until the lever rests, then unhook the chain and stand."
      ],
      "exerciseIds": [
        "belt-squat"
      ]
    },
    {
      "lines": [
        "Press up, swing the catches in and feel them take the sled before your feet come off."
      ],
      "exerciseIds": [
        "leg-press",
        "single-leg-leg-press"
      ]
    },
    {
      "lines": [
        "Let the plate come back slowly until it rests, then take your feet off."
      ],
      "exerciseIds": [
        "seated-leg-press",
        "seated-leg-press-calf-raise"
      ]
    },
    {
      "lines": [
        "Bring your feet together, then do the same on the other side."
      ],
      "exerciseIds": [
        "split-squat",
        "reverse-lunge",
        "forward-lunge",
        "lateral-lunge"
      ]
    },
    {
      "lines": [
        "Come up to the middle, then step your feet back together."
      ],
      "exerciseIds": [
        "cossack-squat"
      ]
    },
    {
      "lines": [
        "Step down softly, take the top foot off, then change sides."
      ],
      "exerciseIds": [
        "step-up"
      ]
    },
    {
      "lines": [
        "Stand tall, put the free foot down, then change sides."
      ],
      "exerciseIds": [
        "single-leg-box-squat",
        "skater-squat",
        "pistol-squat",
        "single-leg-romanian-deadlift"
      ]
    },
    {
      "lines": [
        "Lower the bar gently onto the safety arms, then let go."
      ],
      "exerciseIds": [
        "rack-pull"
      ]
    },
    {
      "lines": [
        "Bend down until the band is slack, and only then step off it."
      ],
      "exerciseIds": [
        "band-good-morning"
      ]
    },
    {
      "lines": [
        "Let the last swing go back, then park the bell in front of you with a flat back."
      ],
      "exerciseIds": [
        "kettlebell-swing",
        "single-arm-kettlebell-swing"
      ]
    },
    {
      "lines": [
        "Walk back until the pull has gone, then bend down and let go."
      ],
      "exerciseIds": [
        "cable-pull-through",
        "band-pull-through"
      ]
    },
    {
      "lines": [
        "Come up to a straight line, then free one foot at a time and stand."
      ],
      "exerciseIds": [
        "back-extension"
      ]
    },
    {
      "lines": [
        "Put the dumbbell down before you come up and free your feet."
      ],
      "exerciseIds": [
        "dumbbell-back-extension"
      ]
    },
    {
      "lines": [
        "Lean forward until the stack rests, then take your feet down."
      ],
      "exerciseIds": [
        "machine-back-extension"
      ]
    },
    {
      "lines": [
        "Rest a moment, then sit up before you stand."
      ],
      "exerciseIds": [
        "glute-bridge",
        "single-leg-glute-bridge",
        "bodyweight-hip-thrust",
        "single-leg-hip-thrust",
        "frog-pump",
        "side-lying-hip-abduction",
        "clamshell",
        "side-lying-hip-adduction",
        "straight-leg-raise",
        "hamstring-walkout",
        "sliding-leg-curl",
        "hamstring-bridge",
        "single-leg-hamstring-bridge",
        "dead-bug",
        "hollow-body-hold",
        "crunch",
        "sit-up",
        "v-up",
        "reverse-crunch",
        "lying-leg-raise",
        "bicycle-crunch",
        "heel-touch"
      ]
    },
    {
      "lines": [
        "Lower your hips before you lift your hands off the band."
      ],
      "exerciseIds": [
        "band-glute-bridge"
      ]
    },
    {
      "lines": [
        "Lower your hips, sit up and put the dumbbell down between your legs."
      ],
      "exerciseIds": [
        "dumbbell-glute-bridge",
        "dumbbell-hip-thrust"
      ]
    },
    {
      "lines": [
        "Lower your hips, straighten your legs and roll the bar off towards your feet."
      ],
      "exerciseIds": [
        "barbell-glute-bridge",
        "barbell-hip-thrust"
      ]
    },
    {
      "lines": [
        "Lower your hips until the weight rests, and only then undo the belt."
      ],
      "exerciseIds": [
        "machine-hip-thrust"
      ]
    },
    {
      "lines": [
        "Lower your hips, roll your wrists to hook the bar, and check that it holds."
      ],
      "exerciseIds": [
        "smith-machine-hip-thrust"
      ]
    },
    {
      "lines": [
        "Lower your legs slowly, then slide back until your feet find the floor."
      ],
      "exerciseIds": [
        "bench-reverse-hyperextension",
        "lying-leg-curl"
      ]
    },
    {
      "lines": [
        "Put your foot down, then kneel to free your ankle."
      ],
      "exerciseIds": [
        "cable-glute-kickback",
        "band-glute-kickback",
        "cable-hip-abduction",
        "cable-hip-adduction",
        "band-leg-extension",
        "cable-leg-curl"
      ]
    },
    {
      "lines": [
        "Let the stack down gently, then slip your leg out and step down."
      ],
      "exerciseIds": [
        "machine-glute-kickback",
        "machine-standing-leg-curl"
      ]
    },
    {
      "lines": [
        "Let the weight down gently, and free your legs before you stand."
      ],
      "exerciseIds": [
        "machine-hip-abduction",
        "machine-hip-adduction"
      ]
    },
    {
      "lines": [
        "Stand up out of the squat, then slide the band down."
      ],
      "exerciseIds": [
        "lateral-band-walk"
      ]
    },
    {
      "lines": [
        "Lower your hips to the floor before you take your leg off the bench."
      ],
      "exerciseIds": [
        "short-lever-copenhagen-plank",
        "copenhagen-plank"
      ]
    },
    {
      "lines": [
        "Stand the dumbbell on the floor before you open your feet."
      ],
      "exerciseIds": [
        "seated-dumbbell-leg-extension",
        "seated-dumbbell-tibialis-raise"
      ]
    },
    {
      "lines": [
        "Push through your heels to slide up the wall, then stand."
      ],
      "exerciseIds": [
        "wall-sit"
      ]
    },
    {
      "lines": [
        "Stand tall and lower your heels before you let go."
      ],
      "exerciseIds": [
        "supported-sissy-squat"
      ]
    },
    {
      "lines": [
        "Stand tall, then lower your heels and arms."
      ],
      "exerciseIds": [
        "sissy-squat"
      ]
    },
    {
      "lines": [
        "Come back upright, bring one foot forward and stand."
      ],
      "exerciseIds": [
        "reverse-nordic-curl"
      ]
    },
    {
      "lines": [
        "Rest the dumbbell on its support before you open your feet."
      ],
      "exerciseIds": [
        "dumbbell-leg-curl"
      ]
    },
    {
      "lines": [
        "Lower your feet and come back to your knees before you take the band off."
      ],
      "exerciseIds": [
        "band-leg-curl"
      ]
    },
    {
      "lines": [
        "Lower your foot slowly, then change sides."
      ],
      "exerciseIds": [
        "standing-leg-curl"
      ]
    },
    {
      "lines": [
        "From upright, slide your feet out from under the bar, then stand."
      ],
      "exerciseIds": [
        "nordic-hamstring-curl"
      ]
    },
    {
      "lines": [
        "Put your hands on the round pad before you free your feet."
      ],
      "exerciseIds": [
        "glute-ham-raise"
      ]
    },
    {
      "lines": [
        "Lower your heels slowly after the last rep."
      ],
      "exerciseIds": [
        "standing-calf-raise"
      ]
    },
    {
      "lines": [
        "Lower your heel, put the other foot down, then change sides."
      ],
      "exerciseIds": [
        "single-leg-calf-raise"
      ]
    },
    {
      "lines": [
        "Bend your knees until the weight rests, then duck out and step down."
      ],
      "exerciseIds": [
        "machine-standing-calf-raise"
      ]
    },
    {
      "lines": [
        "Bend your knees until the catches take the sled, then take your feet off."
      ],
      "exerciseIds": [
        "leg-press-calf-raise"
      ]
    },
    {
      "lines": [
        "Lower your heels, then stand up with a flat back."
      ],
      "exerciseIds": [
        "donkey-calf-raise"
      ]
    },
    {
      "lines": [
        "Take the dumbbells by their handles and put your feet on the floor before you stand."
      ],
      "exerciseIds": [
        "seated-dumbbell-calf-raise"
      ]
    },
    {
      "lines": [
        "Lift your heels, swing the catch in and lower the pad onto it before you slide out."
      ],
      "exerciseIds": [
        "machine-seated-calf-raise"
      ]
    },
    {
      "lines": [
        "Lower your toes, then stand up off the wall."
      ],
      "exerciseIds": [
        "wall-tibialis-raise"
      ]
    },
    {
      "lines": [
        "Stop, and lower the front of your feet gently."
      ],
      "exerciseIds": [
        "heel-walk"
      ]
    },
    {
      "lines": [
        "Lower your hips and rest, then push back to your knees and stand."
      ],
      "exerciseIds": [
        "knee-plank"
      ]
    },
    {
      "lines": [
        "When your hips start to drop, put your knees down. Rest, then stand."
      ],
      "exerciseIds": [
        "plank",
        "high-plank",
        "long-lever-plank",
        "bear-plank"
      ]
    },
    {
      "lines": [
        "Put both hands down, then your knees. Rest, then stand."
      ],
      "exerciseIds": [
        "plank-shoulder-tap"
      ]
    },
    {
      "lines": [
        "Lower your hip to the floor gently, then sit up before you stand."
      ],
      "exerciseIds": [
        "knee-side-plank",
        "side-plank",
        "star-side-plank"
      ]
    },
    {
      "lines": [
        "Keep the weight close to your chest as you sit up and stand."
      ],
      "exerciseIds": [
        "dumbbell-crunch",
        "russian-twist"
      ]
    },
    {
      "lines": [
        "Sit up before you unhook your legs, and stand slowly."
      ],
      "exerciseIds": [
        "decline-crunch"
      ]
    },
    {
      "lines": [
        "Uncurl until the stack rests before you let go."
      ],
      "exerciseIds": [
        "machine-crunch"
      ]
    },
    {
      "lines": [
        "Put your feet back on the steps before you let go, and step down."
      ],
      "exerciseIds": [
        "captains-chair-knee-raise"
      ]
    },
    {
      "lines": [
        "Stop walking, then lower the weight to the floor with a flat back."
      ],
      "exerciseIds": [
        "farmers-carry",
        "trap-bar-carry",
        "suitcase-carry",
        "goblet-carry",
        "kettlebell-front-rack-carry",
        "waiters-carry",
        "cross-body-carry"
      ]
    }
  ],
  "stuck": [
    {
      "lines": [
        "If the bar stalls, lower it to your chest and flatten your back: the safety arms take it.",
        "Roll it toward your hips, never your neck, and sit up."
      ],
      "exerciseIds": [
        "barbell-bench-press",
        "incline-barbell-bench-press",
        "close-grip-bench-press",
        "reverse-grip-bench-press",
        "wide-grip-bench-press"
      ]
    },
    {
      "lines": [
        "If the bar stalls, lower it until the safety arms take it.",
        "Let go, and ask for help to lift it off. Never roll it toward your neck."
      ],
      "exerciseIds": [
        "decline-barbell-bench-press",
        "barbell-floor-press"
      ]
    },
    {
      "lines": [
        "If a rep stalls, lower the dumbbells and pull them in to your chest. Never drop them out wide.",
        "Tip them toward your thighs, tuck your chin and rock up."
      ],
      "exerciseIds": [
        "dumbbell-bench-press",
        "incline-dumbbell-press",
        "decline-dumbbell-press",
        "dumbbell-floor-press",
        "neutral-grip-dumbbell-bench-press",
        "incline-neutral-grip-dumbbell-press",
        "dumbbell-squeeze-press",
        "dumbbell-fly",
        "incline-dumbbell-fly",
        "decline-dumbbell-fly",
        "dumbbell-floor-fly",
        "dumbbell-skull-crusher",
        "tate-press",
        "dumbbell-floor-skull-crusher"
      ]
    },
    {
      "lines": [
        "If a rep stalls, bring the weight to your chest, well clear of your face.",
        "Tip it toward your thighs, tuck your chin and rock up."
      ],
      "exerciseIds": [
        "one-arm-dumbbell-bench-press",
        "one-arm-kettlebell-floor-press",
        "two-hand-kettlebell-floor-press",
        "dumbbell-pullover",
        "kettlebell-floor-pullover",
        "barbell-pullover",
        "dumbbell-floor-pullover",
        "ez-bar-skull-crusher",
        "incline-barbell-skull-crusher",
        "barbell-skull-crusher"
      ]
    },
    {
      "lines": [
        "If the bar stalls, roll your wrists until the hooks catch.",
        "Let go only once it hangs. If you miss, the stops take it."
      ],
      "exerciseIds": [
        "smith-machine-bench-press",
        "smith-machine-incline-press",
        "smith-machine-close-grip-bench-press",
        "smith-machine-shoulder-press",
        "smith-machine-squat",
        "smith-machine-bulgarian-split-squat",
        "smith-machine-reverse-lunge",
        "smith-machine-calf-raise"
      ]
    },
    {
      "lines": [
        "If you cannot press up, do not sink or drop. Bring your feet forward onto the box.",
        "Stand up on it before you let go."
      ],
      "exerciseIds": [
        "dip"
      ]
    },
    {
      "lines": [
        "If the bar stalls, lower it in front of you. Never let it go behind your head.",
        "Tip it forward onto the safety arms, and only then let go."
      ],
      "exerciseIds": [
        "seated-barbell-overhead-press",
        "z-press"
      ]
    },
    {
      "lines": [
        "If a rep stalls, lower the dumbbells to your shoulders. Never let them fall back.",
        "Turn your palms in and bring them down onto your thighs."
      ],
      "exerciseIds": [
        "seated-dumbbell-shoulder-press",
        "arnold-press",
        "seated-neutral-grip-dumbbell-press"
      ]
    },
    {
      "lines": [
        "If the bar stalls, lower it until the safety arms take it.",
        "Roll it toward your hips, never your neck, and sit up."
      ],
      "exerciseIds": [
        "jm-press"
      ]
    },
    {
      "lines": [
        "If you cannot stand up, sink straight down until the safety arms take the bar.",
        "Let go, move clear and stand. Unload the bar before you lift it back."
      ],
      "exerciseIds": [
        "barbell-back-squat",
        "barbell-front-squat",
        "zercher-squat",
        "barbell-good-morning"
      ]
    },
    {
      "lines": [
        "If you cannot stand up, stay down and lean forward until the safety arms take the bar.",
        "Let go, move clear and stand. Unload the bar before you lift it back."
      ],
      "exerciseIds": [
        "barbell-box-squat",
        "barbell-reverse-lunge",
        "barbell-lunge"
      ]
    },
    {
      "lines": [
        "If you lose the bar, let it come forward onto the safety arms, away from your head.",
        "Let go, move clear and stand. Unload the bar before you lift it back."
      ],
      "exerciseIds": [
        "overhead-squat"
      ]
    },
    {
      "lines": [
        "If you cannot stand up, keep your back on the pad and sink until the stops take the weight.",
        "Let go and lean out from under the pads. Unload it before you lift it back."
      ],
      "exerciseIds": [
        "hack-squat",
        "machine-squat",
        "pendulum-squat"
      ]
    },
    {
      "lines": [
        "If you cannot stand up, keep hold of the rail and sink until the lever rests on its stop."
      ],
      "exerciseIds": [
        "belt-squat"
      ]
    },
    {
      "lines": [
        "If the sled stalls, keep your hips down and lower it onto the stops.",
        "Take your feet off only once it rests there, then unload it."
      ],
      "exerciseIds": [
        "leg-press",
        "single-leg-leg-press"
      ]
    },
    {
      "lines": [
        "If you stall, put your back foot down, then sink until the safety arms take the bar.",
        "Let go, move clear and stand. Unload the bar before you lift it back."
      ],
      "exerciseIds": [
        "barbell-bulgarian-split-squat"
      ]
    },
    {
      "lines": [
        "Never fight a miss: push the bar away, step back and let it go down in front of you."
      ],
      "exerciseIds": [
        "hang-power-clean",
        "power-clean",
        "squat-clean",
        "clean-and-jerk",
        "power-snatch",
        "snatch"
      ]
    },
    {
      "lines": [
        "If you stall, lower your hips to the floor, straighten your legs and roll the bar away."
      ],
      "exerciseIds": [
        "barbell-glute-bridge",
        "barbell-hip-thrust"
      ]
    },
    {
      "lines": [
        "If you stall, lower your hips until the weight rests. Never undo the belt under load."
      ],
      "exerciseIds": [
        "machine-hip-thrust"
      ]
    },
    {
      "lines": [
        "If you stall, lower your hips and roll the hooks on before you relax."
      ],
      "exerciseIds": [
        "smith-machine-hip-thrust"
      ]
    },
    {
      "lines": [
        "If a foot starts to slip, bend your knees: the catches, which stay in, take the sled."
      ],
      "exerciseIds": [
        "leg-press-calf-raise"
      ]
    },
    {
      "lines": [
        "If your heels will not rise, pull up on the handles to help, and swing the catch in."
      ],
      "exerciseIds": [
        "machine-seated-calf-raise"
      ]
    },
    {
      "lines": [
        "Too far to pull back? Lower your hips to the floor. Roll less far next time."
      ],
      "exerciseIds": [
        "ab-wheel-rollout",
        "barbell-rollout"
      ]
    }
  ]
};
