def post_admin_action(client, list_url, action_name, *records):
    form = {"action": action_name, "_selected_action": [record.pk for record in records]}
    return client.post(list_url, form, follow=True)
