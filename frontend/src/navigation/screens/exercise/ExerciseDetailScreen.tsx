import { useNavigation, usePreventRemove, type StaticScreenProps } from "@react-navigation/native";
import { exerciseById, isCustomId, type Exercise } from "@workout/engine/catalog";
import type { FilmLine } from "@workout/engine/film";
import { memo, useRef } from "react";
import type { ScrollView } from "react-native";
import { ExerciseProgress } from "@/components/progression/ExerciseProgress";
import { Screen, Text, useIsCramped } from "@/components/ui";
import { Anatomy } from "./Anatomy";
import { Chain } from "./Chain";
import { Coaching } from "./Coaching";
import { CustomExerciseDetail } from "./CustomExerciseDetail";
import { Exclusion } from "./Exclusion";
import { FilmBox } from "./film/FilmBox";
import { useFilm } from "./film/useFilm";
import { useRestFooter } from "./useRestFooter";

export function ExerciseDetailScreen({ route }: StaticScreenProps<{ exerciseId: string }>) {
  const { exerciseId } = route.params;
  if (isCustomId(exerciseId)) return <CustomExerciseDetail exerciseId={exerciseId} />;
  return <CatalogExerciseDetail exercise={exerciseById(exerciseId)} />;
}

function CatalogExerciseDetail({ exercise }: { exercise: Exercise }) {
  const navigation = useNavigation();
  const scroller = useRef<ScrollView>(null);
  const isCramped = useIsCramped();
  const film = useFilm();
  const restFooter = useRestFooter();

  usePreventRemove(film.isFullScreen, film.leaveFullScreen);

  function watch(line: FilmLine) {
    film.seek(line);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  return (
    <Screen
      onBack={navigation.goBack}
      header={
        <Text variant={isCramped ? "row" : "heading"} role="heading">
          {exercise.name}
        </Text>
      }
      footer={restFooter}
      scrollRef={scroller}
      onScroll={film.onScroll}
      immersive={film.isFullScreen}
    >
      <FilmBox exercise={exercise} film={film} />
      {!film.isFullScreen && (
        <>
          <Coaching exercise={exercise} playing={film.playingLine} onSeek={film.isReady ? watch : null} />
          <Facts exercise={exercise} />
        </>
      )}
    </Screen>
  );
}

/** Left alone while the film moves from line to line. */
const Facts = memo(function Facts({ exercise }: { exercise: Exercise }) {
  return (
    <>
      <ExerciseProgress exerciseId={exercise.id} />
      <Anatomy exercise={exercise} />
      <Chain exercise={exercise} />
      <Exclusion exercise={exercise} />
    </>
  );
});
