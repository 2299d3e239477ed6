/* Text is sized in rem, and so follows the app's text size. Labels in a tight place stop at 1.2 times. */
* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
html,
body,
main {
  height: 100%;
}
body {
  overflow: hidden;
  background: #0a0a0a;
  color: #fff;
  font:
    0.9375rem/1.27 system-ui,
    -apple-system,
    "Liberation Sans",
    sans-serif;
  -webkit-user-select: none;
  user-select: none;
  -webkit-tap-highlight-color: transparent;
  -webkit-text-size-adjust: 100%;
}
main {
  display: grid;
  grid-template: minmax(0, 1fr) auto auto / minmax(0, 1fr);
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
}
h1 {
  position: absolute;
  clip-path: inset(50%);
}
:focus-visible {
  outline: 2px solid #fff;
  outline-offset: -2px;
}

#picture {
  grid-area: 1 / 1;
  position: relative;
  overflow: hidden;
  background: radial-gradient(95% 95% at 50% 55%, var(--backdropCentre), var(--backdropEdge));
  cursor: grab;
  touch-action: pan-y;
}
#picture > canvas,
#poster {
  position: absolute;
  width: 100%;
  height: 100%;
}
#mistake,
#correct {
  position: absolute;
  top: 7px;
  left: 8px;
  display: flex;
  align-items: center;
  gap: 3px;
  padding: 1px 10px 1px 6px;
  border-radius: 11px;
  background: var(--correct);
  color: #000;
  font-size: min(0.8125rem, 15.6px);
  line-height: 19px;
  font-weight: 600;
}
#divider {
  position: absolute;
  width: 100%;
  height: 100%;
  box-shadow: 0 0 0 2px #0a0a0a;
}
#mistake {
  background: var(--mistake);
}
#mistake svg,
#correct svg {
  width: 15px;
  height: 15px;
  stroke-width: 3;
}
/* A set-up's camera mostly has the equipment on the left and the athlete's head on the right. */
#skip {
  grid-area: 1 / 1;
  place-self: start;
  z-index: 1;
  padding: 0 8px;
}
#skip span {
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 5px 8px 5px 12px;
  border-radius: 22px;
  background: #0a0a0acc;
  box-shadow: 0 0 0 1px #ffffff38;
}
#skip,
#speed {
  font-size: min(0.8125rem, 15.6px);
}
#skip svg {
  width: 16px;
  height: 16px;
}
/* It shows only when the wait is long enough to notice. */
#loading {
  grid-area: 1 / 1;
  place-self: center;
  z-index: 1;
  padding: 6px 14px;
  border-radius: 22px;
  background: #0a0a0acc;
  pointer-events: none;
  animation: appear 1s step-end;
}
@keyframes appear {
  from {
    opacity: 0;
  }
}
#notice {
  grid-area: 1 / 1;
  z-index: 1;
  display: grid;
  place-items: center;
  padding: 24px;
  background: #0a0a0acc;
  text-align: center;
}

/* Every caption shares one cell, so the picture keeps its size from scene to scene. */
#caption {
  grid-area: 2 / 1;
  position: relative;
  display: grid;
  padding: 9px 14px 0;
}
#caption section {
  grid-area: 1 / 1;
}
#caption [aria-hidden="true"] {
  visibility: hidden;
}
#caption .recap[aria-hidden="true"] {
  display: none;
}
h2,
#breath {
  color: #a3a3a3;
  font-size: 0.75rem;
  line-height: 1.58;
  font-weight: 600;
  letter-spacing: 1.2px;
  text-transform: uppercase;
}
#breath {
  position: absolute;
  right: 14px;
  bottom: calc(100% + 4px);
  color: #fff;
  font-size: min(0.75rem, 14.4px);
  text-shadow: 0 0 4px #000;
  pointer-events: none;
}
.mistake h2 {
  color: var(--mistake);
  font-size: inherit;
  line-height: inherit;
  letter-spacing: 0;
  text-transform: none;
}
.recap p {
  margin-top: 2px;
  padding-left: 1rem;
  font-size: min(0.875rem, 6vw);
  line-height: 1.21;
  counter-increment: cue;
}
.recap p::before {
  content: counter(cue);
  float: left;
  margin-left: -1rem;
  color: #a3a3a3;
  font-weight: 600;
}

button {
  display: flex;
  align-items: center;
  justify-content: center;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  font-size: 0.8125rem;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
.icon {
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}
#controls {
  grid-area: 3 / 1;
  display: flex;
  padding: 0 2px 4px;
}
#play svg,
#full svg {
  display: none;
}
[aria-label="Play"] .play,
[aria-label="Pause"] .pause,
[aria-label="Replay"] .replay,
[aria-pressed="false"] .grow,
[aria-pressed="true"] .shrink {
  display: block !important;
}
.play,
.pause {
  fill: currentColor;
}
#speed span {
  padding: 2px 6px;
  border-radius: 12px;
}
#speed[aria-pressed="true"] span,
#menu [aria-pressed="true"],
#menu [aria-current="true"] {
  background: #fff;
  color: #000;
}

#scrubber {
  position: relative;
  flex: 1;
  min-width: 0;
  margin-right: 4px;
}
#track {
  position: absolute;
  inset: 20px 6px auto;
  height: 4px;
  background: linear-gradient(90deg, #fff calc(var(--played, 0) * 100%), #555 0);
}
#track svg {
  display: block;
  width: 100%;
  height: 100%;
  stroke: #0a0a0a;
  stroke-width: 2;
}
#time,
#length {
  position: absolute;
  bottom: 0;
  left: 6px;
  color: #a3a3a3;
  font-size: min(0.6875rem, 13.2px);
  line-height: 15px;
  font-variant-numeric: tabular-nums;
}
#length {
  right: 6px;
  left: auto;
}
#position {
  position: absolute;
  width: 100%;
  height: 44px;
  background: none;
  appearance: none;
  cursor: pointer;
  touch-action: none;
}
#position::-webkit-slider-thumb {
  width: 12px;
  height: 12px;
  border-radius: 6px;
  background: #fff;
  appearance: none;
}
#position::-moz-range-thumb {
  width: 12px;
  height: 12px;
  border: 0;
  background: #fff;
}

#menu {
  grid-area: 1 / 1 / 3;
  z-index: 2;
  align-self: end;
  max-height: 100%;
  overflow-y: auto;
  padding: 10px;
  border-radius: 20px 20px 0 0;
  background: #141414;
}
#chapters {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(max(7.5rem, 40%), 1fr));
  gap: 4px;
}
#chapters button {
  justify-content: space-between;
  gap: 6px;
  padding: 4px 10px;
  border-radius: 12px;
  line-height: 1.15;
  text-align: left;
}
#chapters [aria-current="false"] {
  background: #1c1c1e;
}
#chapters time {
  font-weight: 400;
  opacity: 0.7;
}
#options {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin-top: 10px;
}
#options button {
  flex: auto;
  padding: 0 8px;
  border: 1.5px solid #ffffff38;
  border-radius: 22px;
}
