import type { Exercise } from "@workout/engine/catalog";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { ExerciseStill } from "@/components/ExerciseStill";
import { Card, Icon, IconButton, Row } from "@/components/ui";
import { useGate } from "@/hooks/useGate";
import { themedStyles } from "@/hooks/useTheme";
import { filmUrl } from "@/stores/film";
import { FilmFrame } from "./FilmFrame";
import type { Film } from "./useFilm";

export function FilmBox({ exercise, film }: { exercise: Exercise; film: Film }) {
  const styles = useStyles();
  const { openPaywall } = useGate();
  const { status, isFullScreen } = film;
  const isHidden = status === "unreachable";

  if (status === "locked") {
    return (
      <Card variant="flush">
        <Row
          leading={<ExerciseStill exerciseId={exercise.id} />}
          title="Watch the video with Premium"
          subtitle="The lift, its mistakes and their fixes"
          trailing={<Icon name="lock" color="premium" />}

          onPress={() => openPaywall("videos")}
        />
      </Card>
    );
  }

  return (
    <View style={isFullScreen ? styles.fullScreen : styles.box}>
      {isFullScreen && <StatusBar style="light" />}
      {status !== "offline" && (
        // It goes on loading at its true size behind the notice.
        <View
          aria-hidden={isHidden}
          style={[
            styles.film,
            isFullScreen ? StyleSheet.absoluteFill : styles.inline,
            isHidden && styles.hidden,
          ]}
        >
          <FilmFrame
            key={film.attempt}
            ref={film.frame}
            url={filmUrl(exercise.videoId)}
            title={`${exercise.name} video`}
            onMessage={film.receive}
            onError={film.fail}
          />
        </View>
      )}
      {status !== "showing" && (
        <Card variant="flush" aria-live="polite">
          <Row
            icon="wifi-off"
            title="Video needs a connection"
            subtitle="It starts by itself when there is one. The cues below work offline."
            trailing={
              isHidden && <IconButton icon="refresh-cw" label="Try the video again" onPress={film.retry} />
            }
          />
        </Card>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, radius, size, border }) => ({
  box: { overflow: "hidden" },
  fullScreen: { flex: 1 },
  film: { overflow: "hidden", backgroundColor: colors.film },
  inline: {
    width: "100%",
    height: size.film,
    borderRadius: radius.hero,
    borderWidth: border.hairline,
    borderColor: colors.hairline,
  },
  hidden: { position: "absolute", opacity: 0, pointerEvents: "none" },
}));
