import type { Exercise } from "@workout/engine/catalog";
import { StatusBar } from "expo-status-bar";
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from "react-native";
import { ExerciseStill } from "@/components/ExerciseStill";
import { Text, useTextScale } from "@/components/ui";
import { themedStyles, useTheme } from "@/hooks/useTheme";
import { filmUrl } from "@/stores/film";
import { FilmFrame } from "./FilmFrame";
import { FilmNotice } from "./FilmNotice";
import { needsWebView } from "./load";
import type { Film } from "./useFilm";

/** Larger captions are both taller and longer. The box grows for them while it can still be seen whole. */
function useFilmHeight(): number {
  const { size } = useTheme();
  const wanted = size.film + size.filmCaption * (useTextScale() ** 2 - 1);
  return Math.max(size.film, Math.min(wanted, useWindowDimensions().height - size.filmSurround));
}

export function FilmBox({ exercise, film }: { exercise: Exercise; film: Film }) {
  const styles = useStyles();
  const height = useFilmHeight();
  const { status, isFullScreen } = film;
  const isHidden = status === "unreachable";

  return (
    <View style={isFullScreen ? styles.fullScreen : styles.box} onLayout={film.onLayout}>
      {isFullScreen && <StatusBar style="light" />}
      {needsWebView(status) && (
        // It goes on loading at its true size behind the notice.
        <View
          aria-hidden={isHidden}
          style={[
            styles.film,
            isFullScreen ? StyleSheet.absoluteFill : [styles.inline, { height }],
            isHidden && styles.hidden,
          ]}
        >
          {status === "loading" && <Loading exerciseId={exercise.id} />}
          <FilmFrame
            key={film.attempt}
            ref={film.frame}
            url={filmUrl(exercise.videoId)}
            title={`${exercise.name} video`}
            takesDrags={film.isMenuOpen}
            onMessage={film.receive}
            onError={film.fail}
          />
        </View>
      )}
      {status !== "loading" && status !== "showing" && (
        <FilmNotice exerciseId={exercise.id} status={status} onRetry={film.retry} />
      )}
    </View>
  );
}

/** Behind the web view, so that the page's own poster covers it as soon as that is painted. */
function Loading({ exerciseId }: { exerciseId: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={[StyleSheet.absoluteFill, styles.loading]}>
      <ExerciseStill large exerciseId={exerciseId} />
      <ActivityIndicator aria-hidden color={colors.onFilm} />
      <Text color="onFilm" centered>
        Loading the video
      </Text>
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, space, border }) => ({
  box: { overflow: "hidden" },
  fullScreen: { flex: 1 },
  film: { overflow: "hidden", backgroundColor: colors.film },
  inline: {
    width: "100%",
    borderRadius: radius.hero,
    borderWidth: border.hairline,
    borderColor: colors.hairline,
  },
  hidden: { position: "absolute", opacity: 0, pointerEvents: "none" },
  loading: { alignItems: "center", justifyContent: "center", gap: space.md },
}));
