import { EMPTY_QUERY } from "@mitron/domain/search";
import { EmptyNotice, RoundButton, Text, TextBox, useAnnouncedChanges } from "@mitron/ui";
import { ArrowLeftIcon, SearchXIcon, SlidersHorizontalIcon, XIcon } from "@mitron/ui/icons";
import { type ReactElement, useState } from "react";
import { View } from "react-native";
import { Page } from "../../components/page";
import { RecipeList } from "../../components/recipe-list";
import { useMessages } from "../../messages/bilingual";
import { commonMessages } from "../../messages/common";
import { searchMessages } from "../../messages/search";
import { goBack } from "../../navigation";
import { ActiveFilters } from "./active-filters";
import type { Filters } from "./filter-groups";
import { FiltersSheet } from "./filters-sheet";
import { useResults } from "./use-results";

export function SearchScreen(): ReactElement {
  const messages = useMessages(searchMessages);
  const common = useMessages(commonMessages);
  const [text, setText] = useState("");
  const [filters, setFilters] = useState<Filters>(EMPTY_QUERY);
  const [isFiltering, setFiltering] = useState(false);
  const results = useResults(text, filters);
  useAnnouncedChanges(common.recipeCount(results.length));

  function clear(): void {
    setText("");
    setFilters(EMPTY_QUERY);
  }

  const header = (
    <View className="gap-2 px-2 pt-2">
      <ActiveFilters filters={filters} onChange={setFilters} />
      <Text look="detail">{common.recipeCount(results.length)}</Text>
    </View>
  );

  return (
    <Page avoidsKeyboard>
      <View className="flex-row items-center py-2 pl-1 pr-4">
        <RoundButton icon={ArrowLeftIcon} label={common.back} onPress={goBack} />
        <TextBox
          autoFocus
          autoCorrect={false}
          role="searchbox"
          returnKeyType="search"
          className="mr-2 flex-1 rounded-2xl"
          after={
            text !== "" && (
              <RoundButton icon={XIcon} label={messages.clearText} onPress={() => setText("")} />
            )
          }
          label={messages.title}
          placeholder={messages.placeholder}
          value={text}
          onChangeText={setText}
        />
        <RoundButton
          look="primary"
          icon={SlidersHorizontalIcon}
          label={messages.filters}
          onPress={() => setFiltering(true)}
        />
      </View>
      <RecipeList
        recipes={results}
        layout="row"
        header={header}
        empty={
          <EmptyNotice
            icon={SearchXIcon}
            title={messages.noMatch}
            body={messages.noMatchBody}
            action={messages.clear}
            onAction={clear}
          />
        }
      />
      {isFiltering && (
        <FiltersSheet
          filters={filters}
          resultCount={results.length}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </Page>
  );
}
