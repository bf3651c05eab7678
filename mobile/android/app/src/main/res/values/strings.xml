<?xml version="1.0" encoding="utf-8"?>
<resources>
    <string name="app_name">Ringnote</string>
    <string name="caller_channel_name">Incoming callers</string>
    <string name="caller_private_title">Private number</string>
    <string name="caller_private_subtitle">Caller ID is hidden</string>
    <string name="caller_new_subtitle">New caller</string>
    <string name="caller_locked_subtitle">Unlock to see details</string>
    <string name="caller_no_history">No history with this number.</string>
    <string name="caller_no_due_date">No due date</string>
    <string name="caller_dismiss">Dismiss</string>
    <string name="caller_open">Open in app</string>
    <string name="widget_name">Today</string>
    <string name="widget_description">Your next appointments and open tasks</string>
    <string name="widget_tasks">Tasks</string>
    <string name="widget_overdue">Overdue</string>
    <string name="widget_no_events">No more appointments today</string>
    <string name="widget_no_tasks">No open tasks</string>
    <string name="widget_empty">Open Ringnote to see your day.</string>
    <plurals name="caller_event_noun">
        <item quantity="one">appointment</item>
        <item quantity="other">appointments</item>
    </plurals>
    <plurals name="caller_task_noun">
        <item quantity="one">open task</item>
        <item quantity="other">open tasks</item>
    </plurals>
</resources>
