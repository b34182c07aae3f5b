/** `/` has no page of its own: the route guard sends each visitor onward. */
export default function Index() {
  return null;
}
