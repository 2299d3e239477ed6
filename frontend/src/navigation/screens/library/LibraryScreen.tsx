import { useNavigation } from "@react-navigation/native";
import type { Exercise } from "@workout/engine/catalog";
import { memo, useDeferredValue, useState } from "react";
import { SectionList, View } from "react-native";
import { ExerciseStill } from "@/components/ExerciseStill";
import { Button, Card, EmptyState, Row, Screen, Text, useIsCramped } from "@/components/ui";
import { EQUIPMENT_LABELS, muscleNames } from "@/constants/labels";
import { themedStyles } from "@/hooks/useTheme";
import { FilterBar } from "./FilterBar";
import { librarySections, NO_FILTER, type LibraryFilter } from "./sections";

export function LibraryScreen() {
  const [filter, setFilter] = useState(NO_FILTER);
  // The field shows each key at once, and the list follows.
  const listed = useDeferredValue(filter);
  // The title is pinned, and would leave no room for results above a keyboard.
  const isCramped = useIsCramped();
  return (
    <Screen title={isCramped ? undefined : "Library"} scroll={false}>
      <FilterBar filter={filter} onChange={setFilter} />
      {/* A new list for each filter starts at the top. */}
      <Exercises key={JSON.stringify(listed)} filter={listed} onChange={setFilter} />
    </Screen>
  );
}

interface ListProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

const Exercises = memo(function Exercises({ filter, onChange }: ListProps) {
  const styles = useStyles();
  const sections = librarySections(filter);
  if (sections.length === 0) {
    return (
      <EmptyState
        icon="search"
        title="No exercise matches"
        message="Try fewer words, or another muscle or equipment."
      >
        <Button title="Show all exercises" variant="secondary" compact onPress={() => onChange(NO_FILTER)} />
      </EmptyState>
    );
  }
  return (
    <SectionList
      sections={sections}
      renderItem={({ item }) => <ExerciseRow exercise={item} />}
      renderSectionHeader={({ section }) => (
        <View style={styles.header}>
          <Text variant="overline" role="heading">
            {section.title}
          </Text>
          <Text variant="overline">{section.data.length}</Text>
        </View>
      )}
      stickySectionHeadersEnabled
      initialNumToRender={9}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.list}
    />
  );
});

const ExerciseRow = memo(function ExerciseRow({ exercise }: { exercise: Exercise }) {
  const navigation = useNavigation();
  const styles = useStyles();
  return (
    <Card variant="flush" style={styles.row}>
      <Row
        leading={<ExerciseStill exerciseId={exercise.id} />}
        title={exercise.name}
        subtitle={`${muscleNames(exercise.muscles)} · ${EQUIPMENT_LABELS[exercise.equipment[0]]}`}
        onPress={() => navigation.navigate("ExerciseDetail", { exerciseId: exercise.id })}
      />
    </Card>
  );
});

const useStyles = themedStyles(({ colors, space }) => ({
  list: { paddingBottom: space.md },
  header: {
    flexDirection: "row",
    justifyContent: "space-between",
    paddingHorizontal: space.gutter,
    paddingVertical: space.sm + space.xxs,
    backgroundColor: colors.page,
  },
  row: { marginHorizontal: space.gutter, marginBottom: space.sm },
}));
