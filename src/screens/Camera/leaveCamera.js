/** Returns the stack that ends on the job's detail screen, reusing the one that is open. */
function getRoutesToJobDetail(routes, jobId) {
  const index = routes.findIndex(
    route => route.name === 'JobDetail' && route.params.jobId === jobId,
  );
  const [homeRoute] = routes;
  return index >= 0
    ? routes.slice(0, index + 1)
    : [homeRoute, {name: 'JobDetail', params: {jobId}}];
}

export function leaveCamera(navigation, {jobId, target, returnsToCaller}) {
  if (target || returnsToCaller) {
    navigation.goBack();
    return;
  }
  const routes = getRoutesToJobDetail(navigation.getState().routes, jobId);
  navigation.reset({index: routes.length - 1, routes});
}
