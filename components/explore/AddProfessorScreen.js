import { router, useLocalSearchParams } from 'expo-router';
import { useWatch } from 'react-hook-form';
import { CoursePicker } from '@/components/catalog/CoursePicker';
import { UniversityPicker } from '@/components/catalog/UniversityPicker';
import {
  Checkbox,
  Field,
  FormScreen,
  ScreenHeader,
  Text,
} from '@/components/ui';
import { MAX_LENGTH, newProfessorSchema, professorKey } from '@/domain/catalog';
import { cleanName } from '@/domain/personName';
import { useMe } from '@/hooks/accounts/useMe';
import {
  useAddProfessor,
  useSimilarProfessors,
} from '@/hooks/search/useAddProfessor';
import { useSchemaForm } from '@/hooks/useSchemaForm';
import { useTranslation } from '@/hooks/useTranslation';
import { showToast } from '@/lib/feedback/toast';
import { pageHref } from '@/lib/navigation/links';
import { LikelyMatches } from './LikelyMatches';

/** Starts from the link's `name`, `universityId` and `courseId`, and ends on the page. */
export function AddProfessorScreen() {
  const { t } = useTranslation();
  const me = useMe();
  const params = useLocalSearchParams();
  const addProfessor = useAddProfessor();
  const form = useSchemaForm(newProfessorSchema, {
    defaultValues: {
      name: String(params.name ?? ''),
      universityId: params.universityId ?? me.universityId,
      department: '',
      courseId: params.courseId ?? null,
      namesake: false,
    },
    onSubmit: (professor) => add(professor),
  });
  const [name, universityId] = useWatch({
    control: form.control,
    name: ['name', 'universityId'],
  });
  const similar = useSimilarProfessors({ name, universityId });
  const hasMatches = similar.professors.length > 0;
  const typedKey = professorKey(cleanName(name));
  const hasNamesake = similar.professors.some(
    (match) => professorKey(match.name) === typedKey
  );

  async function add(professor) {
    if (await similar.hasUnseen()) return;
    const { id, existing } = await addProfessor.mutateAsync(professor);
    showToast(t(existing ? 'addProfessor.existing' : 'addProfessor.added'));
    router.replace(pageHref('professor', id));
  }

  return (
    <FormScreen
      form={form}
      submitLabel={t(
        hasMatches ? 'addProfessor.addAnyway' : 'addProfessor.add'
      )}
      guardChanges
    >
      <ScreenHeader title={t('addProfessor.title')} />
      <Field
        form={form}
        name="name"
        label={t('addProfessor.name')}
        hint={t('addProfessor.nameHint')}
        autoCapitalize="words"
        autoCorrect={false}
        maxLength={MAX_LENGTH.name}
      />
      {hasMatches && <LikelyMatches professors={similar.professors} />}
      <Field
        form={form}
        name="universityId"
        as={UniversityPicker}
        onChange={() => form.setValue('courseId', null)}
      />
      <Field
        form={form}
        name="department"
        label={t('common.optional', { label: t('addProfessor.department') })}
        autoCapitalize="words"
      />
      {hasNamesake && (
        <Field
          form={form}
          name="namesake"
          as={Checkbox}
          label={t('addProfessor.namesake')}
          hint={t('addProfessor.namesakeHint')}
        />
      )}
      <Field
        form={form}
        name="courseId"
        as={CoursePicker}
        label={t('common.optional', { label: t('addProfessor.course') })}
        clearLabel={t('addProfessor.noCourse')}
        universityId={universityId}
        preferred={universityId === me.universityId ? me.courses : []}
      />
      <Text variant="detail" color="muted">
        {t('addProfessor.note')}
      </Text>
    </FormScreen>
  );
}
