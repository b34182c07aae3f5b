import { Keyboard } from 'react-native';
import { CourseRow } from '@/components/catalog/CourseRow';
import { ProfessorRow } from '@/components/catalog/ProfessorRow';
import { UniversityRow } from '@/components/catalog/UniversityRow';
import { useLocalName } from '@/hooks/useLocale';
import { pageHref } from '@/lib/navigation/links';
import { rememberSearch } from '@/stores/recentSearches';

/** A match of any type. Opening it makes it a recent search. */
export function ResultRow({ result }) {
  const localName = useLocalName();
  const { type, id, name, nameAr, code } = result;

  function remember() {
    Keyboard.dismiss();
    rememberSearch({
      text: code ?? localName(name, nameAr),
      href: pageHref(type, id),
    });
  }

  if (type === 'professor')
    return <ProfessorRow professor={result} onPress={remember} />;
  if (type === 'course')
    return <CourseRow course={result} onPress={remember} />;
  return <UniversityRow university={result} onPress={remember} />;
}
