import { useMe } from './useMe';
import { useUpdateProfile } from './useProfile';

/** Props for an input that saves one field of the user as soon as it changes. */
export function usePreference(name) {
  const me = useMe();
  const { mutate, isPending, variables } = useUpdateProfile();
  return {
    value: isPending ? variables[name] : me[name],
    onChange: (value) => mutate({ [name]: value }),
  };
}
