/** Maps the props of a React Navigation `tabBar` to one item per tab. */
const getTabItems = ({ state, descriptors, navigation }) =>
  state.routes.map((route, index) => {
    const { options } = descriptors[route.key];
    const isSelected = state.index === index;
    const label = options.title ?? route.name;
    const badgeCount = options.tabBarBadge;

    const onPress = () => {
      const event = navigation.emit({
        type: "tabPress",
        target: route.key,
        canPreventDefault: true,
      });
      if (!isSelected && !event.defaultPrevented) navigation.navigate(route.name, route.params);
    };

    return {
      key: route.key,
      label,
      badgeCount,
      isSelected,
      options,
      touchableProps: {
        role: "tab",
        "aria-selected": isSelected,
        "aria-label": badgeCount ? `${label}, ${badgeCount} unread` : label,
        onPress,
      },
    };
  });

export default getTabItems;
